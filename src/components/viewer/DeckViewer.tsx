import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getFailedCodes, type SceneContent } from '../../api/mesh/buildSceneContent';
import type { OrbitMode } from '../../api/mesh/camera/cameraMoves';
import { VIEW_PRESETS, type ViewPresetId } from '../../api/mesh/camera/viewPresets';
import { getLayerSolids, type MeshSolid } from '../../api/mesh/mesh';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useScreenshot } from '../../hooks/useScreenshot';
import { useViewerCamera } from '../../hooks/useViewerCamera';
import { useViewerGestures } from '../../hooks/useViewerGestures';
import { useViewerLayers } from '../../hooks/useViewerLayers';
import { Banner } from '../common/Banner';
import { LoadingState } from '../common/LoadingState';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../common/theme';
import { CameraToolbar } from './CameraToolbar';
import { LayerBar } from './LayerBar';
import { PartCard } from './PartCard';
import type { SceneRenderer } from './scene/sceneRenderer';
import { SceneCanvas } from './SceneCanvas';
import { ViewPresetBar } from './ViewPresetBar';

interface DeckViewerProps {
  content: SceneContent;
  /** True while `content` is that of an earlier version of the deck. */
  isOutdated: boolean;
}

export function DeckViewer({ content, isOutdated }: DeckViewerProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().background;
  const isDark = useColorScheme() === 'dark';
  const isFocused = useIsFocused();

  const [presetId, setPresetId] = useState<ViewPresetId>('isometric');
  const { visibleLayers, toggleLayer, setPresetHiddenLayers } = useViewerLayers();
  const visibleSolids = useMemo(
    () => getLayerSolids(content.deckMesh, visibleLayers),
    [content, visibleLayers],
  );
  const [tappedSolid, setTappedSolid] = useState<MeshSolid | null>(null);
  const selectedSolid =
    !isOutdated && tappedSolid && visibleSolids.includes(tappedSolid) ? tappedSolid : null;

  const gate = usePremiumGate();
  const [chosenOrbitMode, setOrbitMode] = useState<OrbitMode>('free');
  const orbitMode = gate.isLocked ? 'free' : chosenOrbitMode;
  const camera = useViewerCamera(content, visibleSolids, presetId);
  const { cameraStore, size } = camera;
  const gesture = useViewerGestures({
    cameraStore,
    size,
    mesh: content.deckMesh,
    visibleSolids,
    orbitMode,
    onTapSolid: setTappedSolid,
  });

  const rendererRef = useRef<SceneRenderer>(null);
  const screenshot = useScreenshot();
  const { isContextVisible } = VIEW_PRESETS[presetId];
  const appearance = useMemo(
    () => ({ visibleLayers, isContextVisible, selectedSolid, backgroundColor, isDark }),
    [visibleLayers, isContextVisible, selectedSolid, backgroundColor, isDark],
  );

  function selectPreset(newPresetId: ViewPresetId): void {
    setPresetId(newPresetId);
    setPresetHiddenLayers(VIEW_PRESETS[newPresetId].hiddenLayers);
    camera.showPreset(newPresetId);
  }

  function shareScreenshot(): void {
    if (rendererRef.current) screenshot.shareFrame(rendererRef.current.drawFrame());
  }

  const summary = t('viewer.summary', {
    view: t(`viewer.views.${presetId}`),
    layers:
      visibleLayers.map((layer) => t(`viewer.layers.${layer}`)).join(', ') || t('viewer.noLayers'),
  });

  return (
    <View style={styles.fill}>
      <LayerBar visibleLayers={visibleLayers} onToggle={toggleLayer} />
      <View style={[styles.fill, { backgroundColor }]}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={summary}
            collapsable={false}
            style={styles.fill}
            onLayout={camera.onLayout}
          >
            {/* A hidden tab holds no GL context, and a context's size is fixed when it is created. */}
            {isFocused && camera.isMeasured && (
              <SceneCanvas
                key={`${size.width}x${size.height}`}
                content={content}
                cameraStore={cameraStore}
                appearance={appearance}
                rendererRef={rendererRef}
              />
            )}
          </View>
        </GestureDetector>
        {isOutdated && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
            <LoadingState />
          </View>
        )}
        <CameraToolbar
          gate={gate}
          orbitMode={orbitMode}
          isSharing={screenshot.isSharing}
          onZoomToFit={camera.zoomToFit}
          onChangeOrbitMode={setOrbitMode}
          onScreenshot={shareScreenshot}
        />
        <View style={styles.notices}>
          {visibleLayers.length === 0 && (
            <Banner tone="info" message={t('viewer.allLayersHidden')} />
          )}
          {screenshot.error && (
            <Banner
              tone="fail"
              message={t(`backup.errors.${screenshot.error}`)}
              actionLabel={t('common.close')}
              onPress={screenshot.dismissError}
            />
          )}
          {selectedSolid?.part && (
            <PartCard
              part={selectedSolid.part}
              failedCodes={getFailedCodes(content, selectedSolid.part)}
              onClose={() => setTappedSolid(null)}
            />
          )}
        </View>
      </View>
      <ViewPresetBar presetId={presetId} onSelect={selectPreset} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notices: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
  },
});
