import { useWindowDimensions } from 'react-native';

const MAXIMUM_ROW_FONT_SCALE = 1.3;

/** True when the phone's font is so large that texts which share a row must be stacked. */
export function useIsFontLarge(): boolean {
  return useWindowDimensions().fontScale > MAXIMUM_ROW_FONT_SCALE;
}
