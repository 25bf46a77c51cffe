import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DependenciesContext } from './src/context/DependenciesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useStoreLoader } from './src/hooks/startup/useStoreLoader';
import { AppRoot } from './src/navigation/AppRoot';
import { LoadingScreen } from './src/screens/Loading/LoadingScreen';
import { RecoveryScreen } from './src/screens/Recovery/RecoveryScreen';
import type { Dependencies } from './src/services/dependencies';

interface AppProps {
  dependencies: Dependencies;
  /** Rendered above the screens, with access to the store and the theme. */
  children?: ReactNode;
}

export function App({ dependencies, children }: AppProps) {
  const loader = useStoreLoader(dependencies);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          {loader.status === 'ready' ? (
            <Provider store={loader.store}>
              <AppRoot>{children}</AppRoot>
            </Provider>
          ) : (
            <ThemeProvider appearance="system" textScale={null}>
              {loader.status === 'failed' ? (
                <RecoveryScreen
                  title="Hitotsu couldn’t open"
                  onRetry={loader.retry}
                />
              ) : (
                <LoadingScreen />
              )}
            </ThemeProvider>
          )}
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
