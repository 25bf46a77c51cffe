import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createCompletionToast } from '../../components/Toast/undoToasts';
import { useToast } from '../../context/ToastContext';
import type { Charm } from '../../domain/charms/charm';
import { useAppDispatch } from '../../redux/hooks';

/**
 * Returns a function that goes back to Home and offers Undo. It also runs after
 * `delayMs`, unless a screen reader is on.
 */
export function useReturnHome(charm: Charm, delayMs: number): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();

  const returnHome = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
      showToast(createCompletionToast(charm, dispatch));
    }
  }, [navigation, showToast, charm, dispatch]);

  useEffect(() => {
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) {
        returnHome();
      }
    }, delayMs);
    return () => clearTimeout(timer);
  }, [returnHome, delayMs]);

  return returnHome;
}
