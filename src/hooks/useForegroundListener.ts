import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundListener(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}

/** `useForegroundListener` that also calls `effect` on mount and whenever it changes. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(effect, [effect]);
  useForegroundListener(effect);
}
