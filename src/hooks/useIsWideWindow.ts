import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 900;

/** True where two columns fit side by side, as on a tablet in landscape. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
