import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ORBIT_MODES, type OrbitMode } from '../../api/mesh/camera/cameraMoves';
import type { PremiumGate } from '../../hooks/usePremiumGate';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { RADIUS, SPACING, useColors } from '../common/theme';

interface CameraToolbarProps {
  gate: PremiumGate;
  orbitMode: OrbitMode;
  isSharing: boolean;
  onZoomToFit: () => void;
  onChangeOrbitMode: (mode: OrbitMode) => void;
  onScreenshot: () => void;
}

const ORBIT_ICONS: Record<OrbitMode, IconName> = {
  free: 'rotate-orbit',
  azimuth: 'axis-z-rotate-counterclockwise',
  elevation: 'horizontal-rotate-counterclockwise',
};

export function CameraToolbar({
  gate: { isLocked, requirePremium },
  orbitMode,
  isSharing,
  onZoomToFit,
  onChangeOrbitMode,
  onScreenshot,
}: CameraToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const modeName = t(`viewer.orbitModes.${orbitMode}`);
  const nextMode = ORBIT_MODES[(ORBIT_MODES.indexOf(orbitMode) + 1) % ORBIT_MODES.length];
  return (
    <View
      role="toolbar"
      aria-label={t('viewer.cameraToolbar')}
      style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {orbitMode !== 'free' && (
        <AppText variant="label" color="accent" style={styles.modeName}>
          {modeName}
        </AppText>
      )}
      <IconButton
        icon={ORBIT_ICONS[orbitMode]}
        color={orbitMode === 'free' ? 'text' : 'accent'}
        label={t('viewer.lockAxis', { mode: modeName })}
        isLocked={isLocked}
        onPress={() => requirePremium(() => onChangeOrbitMode(nextMode))}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('viewer.zoomToFit')}
        isLocked={isLocked}
        onPress={() => requirePremium(onZoomToFit)}
      />
      <IconButton
        icon="camera-outline"
        label={t('viewer.screenshot')}
        isLocked={isLocked}
        isDisabled={isSharing}
        onPress={() => requirePremium(onScreenshot)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  modeName: { paddingLeft: SPACING.md },
});
