import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return useCallback(() => {
    // A second tap during the closing transition would close the next screen too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
