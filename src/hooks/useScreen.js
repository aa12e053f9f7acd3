import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves the screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}

/** Sizes that are known at the first render. What waits to be measured moves the controls near it. */
export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return { width: width - left - right, height, sideways: width > height * 1.2 };
}
