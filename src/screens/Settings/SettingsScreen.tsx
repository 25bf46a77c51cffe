import { AppText } from '../../components/AppText/AppText';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useDependencies } from '../../context/DependenciesContext';
import { settingsStyles } from './SettingsScreen.styles';
import { CloudSection } from './components/CloudSection';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { PaceSection } from './components/PaceSection';

export function SettingsScreen() {
  const { appVersion } = useDependencies();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScreenScrollView contentContainerStyle={settingsStyles.content}>
        <PaceSection />
        <DisplaySection />
        <CloudSection />
        <DataSection />
        <AppText variant="caption" color="textSecondary" align="center">
          Hitotsu version {appVersion}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
