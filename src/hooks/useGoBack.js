import { useNavigation } from '@react-navigation/native';

/** Leaves the screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
