import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCloseScreen } from '../../hooks/useCloseScreen';

/** Closes the screen after `delayMs`, unless a screen reader is on. */
export function useAutoClose(delayMs: number): void {
  const closeScreen = useCloseScreen();

  useEffect(() => {
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) {
        closeScreen();
      }
    }, delayMs);
    return () => clearTimeout(timer);
  }, [closeScreen, delayMs]);
}
