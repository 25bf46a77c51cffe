import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../redux/hooks';
import { selectIsOnboarded } from '../redux/selectors';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { CardDrawScreen } from '../screens/CardDraw/CardDrawScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { Stack } from './routes';
import { StartupEffects } from './StartupEffects';

export function AppNavigator() {
  const { colors, isDark, isReducedMotion } = useTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReducedMotion ? 'fade' : 'default',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="CardDraw" component={CardDrawScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isReady && <StartupEffects />}
    </NavigationContainer>
  );
}
