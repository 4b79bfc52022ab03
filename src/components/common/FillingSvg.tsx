import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, type SvgProps } from 'react-native-svg';

/**
 * Fills its parent and takes no touches. To hit-test a path, Android rasterizes it on the UI thread
 * in its own units, which here are millimeters.
 */
export function FillingSvg(props: Pick<SvgProps, 'viewBox' | 'children'>): ReactElement {
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
