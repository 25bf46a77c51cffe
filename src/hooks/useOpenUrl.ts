import { Linking } from 'react-native';
import { useAsyncHandler } from './useAsyncHandler';

export function useOpenUrl(): (url: string) => Promise<void> {
  return useAsyncHandler((url: string) => Linking.openURL(url));
}
