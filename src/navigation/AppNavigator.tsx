import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../context/ToastContext';
import { useStyles } from '../hooks/useStyles';
import { useAppSelector } from '../redux/hooks';
import { selectIsOnboarded } from '../redux/selectors';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { CardDrawScreen } from '../screens/CardDraw/CardDrawScreen';
import { CompanionScreen } from '../screens/Companion/CompanionScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LetterScreen } from '../screens/Letter/LetterScreen';
import { LettersScreen } from '../screens/Letters/LettersScreen';
import { ListsScreen } from '../screens/Lists/ListsScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditor/ProfileEditorScreen';
import { RecurringEditorScreen } from '../screens/RecurringEditor/RecurringEditorScreen';
import { RecurringsScreen } from '../screens/Recurrings/RecurringsScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShelfScreen } from '../screens/Shelf/ShelfScreen';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen';
import { TaskTypesScreen } from '../screens/TaskTypes/TaskTypesScreen';
import { createAppNavigatorStyles } from './AppNavigator.styles';
import { Stack } from './routes';
import { StartupEffects } from './StartupEffects';

export function AppNavigator() {
  const styles = useStyles(createAppNavigatorStyles);
  const { colors, isDark, isReducedMotion } = useTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { hideToast } = useToast();
  const stackIndex = useRef(0);

  // A toast outlives a closing screen, as Undo must, but does not follow into a new one.
  function handleStateChange(state?: NavigationState): void {
    const nextIndex = state?.index ?? 0;
    if (nextIndex > stackIndex.current) {
      hideToast();
    }
    stackIndex.current = nextIndex;
  }

  return (
    <View style={styles.backdrop}>
      <NavigationContainer
        onStateChange={handleStateChange}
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
              <Stack.Screen name="Companion" component={CompanionScreen} />
              <Stack.Screen name="Lists" component={ListsScreen} />
              <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
              <Stack.Screen name="Recurrings" component={RecurringsScreen} />
              <Stack.Screen
                name="RecurringEditor"
                component={RecurringEditorScreen}
              />
              <Stack.Screen name="Shelf" component={ShelfScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="Letters" component={LettersScreen} />
              <Stack.Screen name="Letter" component={LetterScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="ProfileEditor"
                component={ProfileEditorScreen}
              />
              <Stack.Screen name="TaskTypes" component={TaskTypesScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        {isReady && <StartupEffects />}
      </NavigationContainer>
    </View>
  );
}
