import { Screen } from '../../components/Screen/Screen';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { HomeActions } from './components/HomeActions';
import { HomeHeader } from './components/HomeHeader';
import { ShelfPreview } from './components/ShelfPreview';
import { TodaySummary } from './components/TodaySummary';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />} footer={<HomeActions />}>
      <ScreenScrollView>
        <TodaySummary />
        <ShelfPreview />
      </ScreenScrollView>
    </Screen>
  );
}
