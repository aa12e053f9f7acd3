import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

/** Leaves the screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}

export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  return { sideways: width > height * 1.2 };
}
