import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { HomeActions } from './components/HomeActions';
import { HomeHeader } from './components/HomeHeader';
import { PaceMessage } from './components/PaceMessage';
import { ShelfPreview } from './components/ShelfPreview';
import { ShortcutGrid } from './components/ShortcutGrid';
import { TodaySummary } from './components/TodaySummary';
import { UpdateBanner } from './components/UpdateBanner';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />} footer={<HomeActions />}>
      <ScreenScrollView>
        <UpdateBanner />
        <PaceMessage />
        <TodaySummary />
        <ShortcutGrid />
        <ShelfPreview />
      </ScreenScrollView>
    </Screen>
  );
}
