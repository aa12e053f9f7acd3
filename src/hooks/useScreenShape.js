import { useWindowDimensions } from 'react-native';

export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  return { sideways: width > height * 1.2 };
}
