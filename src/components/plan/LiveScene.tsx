import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { G, Svg } from 'react-native-svg';

import type { Size, Viewport } from '../../api/drawing/viewport';
import { REFERENCE_SCALE } from '../../api/editor/zoomViewport';
import { OVERSCAN } from '../../hooks/usePlanViewport';

interface LiveSceneProps {
  size: Size;
  /** The viewport that `children` were rendered for. */
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * Moves rendered SVG content with the fingers, on the UI thread. The outer view applies the live
 * viewport and the inner one undoes the rendered viewport. On release, the inner view and the
 * content change in one React commit, so no frame shows them out of step.
 */
export function LiveScene({
  size,
  viewport,
  liveViewport,
  children,
}: LiveSceneProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale / REFERENCE_SCALE }],
    };
  });
  const inverseTransform = [
    { scale: REFERENCE_SCALE / viewport.scale },
    { translateX: -viewport.x },
    { translateY: -viewport.y },
  ];
  return (
    <Animated.View aria-hidden style={[styles.layer, liveStyle]}>
      <View testID="plan-scene" style={[styles.layer, { transform: inverseTransform }]}>
        <Svg
          width={size.width + 2 * OVERSCAN}
          height={size.height + 2 * OVERSCAN}
          style={styles.svg}
        >
          <G transform={`translate(${OVERSCAN} ${OVERSCAN})`}>{children}</G>
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top', pointerEvents: 'none' },
  svg: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
