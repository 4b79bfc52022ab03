import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { drawEdgePlan, getEdgeSide, isEdgeBelowSection } from '../../api/drawing/edgePlan';
import { listSectionEdges, type SectionEdge } from '../../api/drawing/sectionEdges';
import type { Segment } from '../../api/geometry/segment';
import { formatLength } from '../../api/units/formatLength';
import { useDeferredDrawingSource } from '../../hooks/useDeferredDrawingSource';
import { useDrawingHeight } from '../../hooks/useDrawingHeight';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { createOptions } from '../common/field';
import { PickerField } from '../common/PickerField';
import { SPACING } from '../common/theme';
import { DrawingView } from '../drawing/DrawingView';

interface EdgePickerProps {
  /** Says what a tap on the plan does. */
  instruction: string;
  /** Undefined when a stair's edge is gone. */
  edge: SectionEdge | undefined;
  /** The part of the edge to highlight. Defaults to all of it. */
  highlight?: Segment;
  onChange: (edge: SectionEdge) => void;
}

/** Chooses an open edge by a tap on the plan, or from a list that screen readers can use. */
export function EdgePicker({
  instruction,
  edge,
  highlight = edge,
  onChange,
}: EdgePickerProps): ReactElement {
  const { t } = useTranslation();
  const { project } = useProject();
  const source = useDeferredDrawingSource();
  const [isHouseEdgeTapped, setIsHouseEdgeTapped] = useState(false);
  const drawing = useMemo(() => drawEdgePlan(source), [source]);
  const { sections, units } = project;
  const edges = listSectionEdges(sections);
  const openEdges = edges.filter(({ isHouseEdge }) => !isHouseEdge);
  const selectedEdge = openEdges.find(
    ({ id, sectionId }) => id === edge?.id && sectionId === edge.sectionId,
  );

  function describeEdge(option: SectionEdge | undefined): string {
    if (!option) return t('stairs.chooseEdge');
    const sectionNumber = sections.findIndex(({ id }) => id === option.sectionId) + 1;
    return t('stairs.edgeOption', {
      number: edges.indexOf(option) + 1,
      side: t(`plan.edgeSides.${getEdgeSide(option)}`),
      detail:
        sections.length > 1
          ? t('common.level', { number: sectionNumber })
          : formatLength(option.lengthMm, units),
    });
  }

  function selectEdge(option: SectionEdge | undefined): void {
    setIsHouseEdgeTapped(option?.isHouseEdge ?? false);
    if (option && !option.isHouseEdge && option !== selectedEdge) onChange(option);
  }

  return (
    <>
      <AppText
        variant="caption"
        color={isHouseEdgeTapped ? 'fail' : 'textSecondary'}
        aria-live="polite"
      >
        {isHouseEdgeTapped ? t('stairs.houseEdge') : instruction}
      </AppText>
      <View style={styles.plan}>
        <DrawingView
          drawing={drawing}
          height={useDrawingHeight()}
          highlightedEdge={highlight}
          edges={edges.filter((option) => !isEdgeBelowSection(option, project))}
          onPressEdge={selectEdge}
        />
      </View>
      <PickerField
        label={t('stairs.edge')}
        value={selectedEdge}
        options={createOptions(selectedEdge ? openEdges : [undefined, ...openEdges], describeEdge)}
        onChange={selectEdge}
      />
    </>
  );
}

// DrawingView leaves a margin for dimensions, and this plan has none.
const styles = StyleSheet.create({
  plan: { marginVertical: -SPACING.xl, marginHorizontal: -SPACING.lg },
});
