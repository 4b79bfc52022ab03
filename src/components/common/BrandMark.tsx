import type { ReactElement } from 'react';
import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.22;

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
