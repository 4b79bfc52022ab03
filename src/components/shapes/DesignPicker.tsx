import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumBy } from '../../api/collections';
import { getRegionArea } from '../../api/geometry/polygon';
import type { Design } from '../../api/project/design';
import { createPresetDesign, PRESET_IDS } from '../../api/project/presets';
import { createShapeDesign } from '../../api/project/shapeDesigns';
import { SHAPE_TYPES } from '../../api/project/shapeSchema';
import type { UnitSystem } from '../../api/units/conversion';
import { formatArea } from '../../api/units/formatArea';
import { formatLength } from '../../api/units/formatLength';
import { SegmentedControl } from '../common/SegmentedControl';
import { MAX_CONTENT_WIDTH, SPACING } from '../common/theme';
import { DesignTile } from './DesignTile';

export type DesignTab = 'shapes' | 'presets';

const TILE_WIDTHS = {
  phone: { shapes: '33.33%', presets: '50%' },
  tablet: { shapes: '20%', presets: '33.33%' },
} as const;

interface DesignPickerProps {
  units: UnitSystem;
  selectedDesign?: Design;
  onSelect: (design: Design) => void;
}

export function createFirstDesign(tab: DesignTab): Design {
  return tab === 'presets' ? createPresetDesign(PRESET_IDS[0]) : createShapeDesign(SHAPE_TYPES[0]);
}

function getDesignKey({ presetId, shape }: Design): string {
  return presetId ?? shape.type;
}

/** The ten shapes and the presets, as tiles on two tabs. */
export function DesignPicker({ units, selectedDesign, onSelect }: DesignPickerProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DesignTab>(selectedDesign?.presetId ? 'presets' : 'shapes');
  const deviceClass = useWindowDimensions().width < MAX_CONTENT_WIDTH ? 'phone' : 'tablet';
  const selectedKey = selectedDesign && getDesignKey(selectedDesign);

  const tiles = useMemo(() => {
    if (tab === 'shapes') {
      return SHAPE_TYPES.map((shapeType) => ({
        design: createShapeDesign(shapeType),
        title: t(`shapes.types.${shapeType}`),
        isPremium: shapeType === 'freehand',
      }));
    }
    return PRESET_IDS.map((presetId) => {
      const design = createPresetDesign(presetId);
      const detail = t('shapes.presetDetail', {
        area: formatArea(sumBy(design.sections, getRegionArea), units),
        height: formatLength(design.sections[0].elevationMm, units),
      });
      return { design, title: t(`presets.${presetId}`), detail, isPremium: false };
    });
  }, [tab, t, units]);

  function selectTab(nextTab: DesignTab): void {
    setTab(nextTab);
    // A selection on the other tab would be invisible.
    if (selectedDesign) onSelect(createFirstDesign(nextTab));
  }

  return (
    <>
      <SegmentedControl
        label={t('shapes.startFrom')}
        value={tab}
        options={[
          { value: 'shapes' as const, label: t('shapes.shapesTab') },
          { value: 'presets' as const, label: t('shapes.presetsTab') },
        ]}
        onChange={selectTab}
      />
      <View role="radiogroup" style={styles.grid}>
        {tiles.map((tile) => (
          <View
            key={getDesignKey(tile.design)}
            style={[styles.cell, { width: TILE_WIDTHS[deviceClass][tab] }]}
          >
            <DesignTile
              {...tile}
              isSelected={getDesignKey(tile.design) === selectedKey}
              onSelect={() => onSelect(tile.design)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
