import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { buildConfig } from '../src/services/buildConfig';
import { createNativeDependencies } from '../src/services/createNativeDependencies';
import { DevMenu } from './menu/DevMenu';
import { createSharedSections } from './menu/sharedSections';
import { FakeBilling } from './standIns/FakeBilling';
import { OffsetClock } from './standIns/OffsetClock';

// Android reaches it through `adb reverse`. The iOS Simulator shares the host's loopback.
const DEV_API_URL = 'http://127.0.0.1:8000';

const nativeDependencies = createNativeDependencies({
  ...buildConfig,
  apiUrl: buildConfig.apiUrl ?? DEV_API_URL,
});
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
