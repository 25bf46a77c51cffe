import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { buildConfig } from './src/services/buildConfig';
import { createNativeDependencies } from './src/services/createNativeDependencies';

const dependencies = createNativeDependencies(buildConfig);

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
