import { useWindowDimensions, type ScaledSize } from 'react-native';

const MIN_WIDE_WIDTH = 720;
// Keeps a phone in landscape on the phone layout.
const MIN_WIDE_HEIGHT = 480;

export function isWideWindow({ width, height }: ScaledSize): boolean {
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}

export function useIsWideLayout(): boolean {
  return isWideWindow(useWindowDimensions());
}
