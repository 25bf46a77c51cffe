import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeDependencies } from '../src/services/createNativeDependencies';
import { DevMenu } from './menu/DevMenu';
import { createSharedSections } from './menu/sharedSections';
import { FakeBilling } from './standIns/FakeBilling';
import { OffsetClock } from './standIns/OffsetClock';

const nativeDependencies = createNativeDependencies();
const clock = new OffsetClock();
const billing = new FakeBilling(clock, nativeDependencies.keyValueStorage);
const dependencies = { ...nativeDependencies, billing, clock };
const menuSections = createSharedSections({ billing, clock });

function DebugApp() {
  return (
    <App dependencies={dependencies}>
      <DevMenu sections={menuSections} />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
