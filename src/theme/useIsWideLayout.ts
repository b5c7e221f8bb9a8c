import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 720;
// Keeps a phone in landscape on the phone layout.
const MIN_WIDE_HEIGHT = 480;

export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}
