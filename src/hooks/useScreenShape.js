import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 720;

export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  const sideways = width > height * 1.2;
  return { sideways, wide: sideways || width >= TABLET_WIDTH };
}
