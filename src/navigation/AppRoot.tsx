import type { PropsWithChildren } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { ThemeProvider } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/selectors';
import { AppNavigator } from './AppNavigator';
import { ErrorBoundary } from './ErrorBoundary';

export function AppRoot({ children }: PropsWithChildren) {
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const textScale = useAppSelector(state => selectSettings(state).textScale);
  const { logError } = useDependencies();

  return (
    <ThemeProvider appearance={appearance} textScale={textScale}>
      <ErrorBoundary onError={logError}>
        <ToastProvider>
          <AppNavigator />
          {children}
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
