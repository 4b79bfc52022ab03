import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Design } from '../../api/project/design';
import type { ShapeType } from '../../api/project/shapeSchema';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PlanThumbnail } from '../common/PlanThumbnail';
import { PremiumBadge } from '../common/PremiumBadge';
import { RADIUS, SPACING, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

/** For shapes whose default outline is the same as another shape's. */
const OVERLAY_ICONS: Partial<Record<ShapeType, IconName>> = {
  gazebo: 'home-roof',
  freehand: 'draw',
};

interface DesignTileProps {
  design: Design;
  title: string;
  detail?: string;
  isPremium: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function DesignTile({
  design,
  title,
  detail,
  isPremium,
  isSelected,
  onSelect,
}: DesignTileProps): ReactElement {
  const colors = useColors();
  const { isLocked, requirePremium } = usePremiumGate(isPremium);
  const borderColor = isSelected ? colors.primary : colors.surface;
  const overlayIcon = design.presetId === null && OVERLAY_ICONS[design.shape.type];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => requirePremium(onSelect)}
      style={[styles.tile, { borderColor, backgroundColor: colors.surface }]}
    >
      <PlanThumbnail sections={design.sections} height={68} />
      {overlayIcon && (
        <View style={styles.overlayIcon}>
          <Icon name={overlayIcon} color="accent" size={32} />
        </View>
      )}
      <AppText variant="label" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {isLocked && <PremiumBadge />}
      {isSelected && (
        <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
          <Icon name="check-bold" color="onPrimary" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    gap: 2,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  text: { textAlign: 'center' },
  overlayIcon: { position: 'absolute', top: 26 },
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderBottomLeftRadius: RADIUS.sm,
  },
});
