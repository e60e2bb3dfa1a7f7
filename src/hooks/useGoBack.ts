import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the current screen. A second call does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
