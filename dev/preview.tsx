import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createHttpApiClient } from '../src/services/api/httpApiClient';
import type { Dependencies } from '../src/services/dependencies';
import { createApiSection } from './menu/apiSection';
import { DevMenu } from './menu/DevMenu';
import { createPreviewSections } from './menu/previewSections';
import { createSharedSections } from './menu/sharedSections';
import {
  browserDatabaseFile,
  browserKeyValueStorage,
} from './standIns/browserStorage';
import { createStandIns } from './standIns/createStandIns';
import { SqlJsDriver } from './standIns/SqlJsDriver';
import { SwitchableApiClient } from './standIns/SwitchableApiClient';

const standIns = createStandIns(browserKeyValueStorage);
const sqlDriver = new SqlJsDriver(
  initSqlJs({ locateFile: fileName => `/${fileName}` }),
  browserDatabaseFile,
);

const apiClient = new SwitchableApiClient(
  createHttpApiClient({ baseURL: '/api' }),
  standIns.apiServer,
);

const dependencies: Dependencies = {
  ...standIns,
  sqlDriver,
  apiClient,
  generateId: () => crypto.randomUUID(),
  getRandomNumber: Math.random,
  logError: console.warn,
};

const menuSections = [
  ...createSharedSections(standIns),
  createApiSection(apiClient),
  ...createPreviewSections({ ...standIns, sqlDriver }),
];

function PreviewApp() {
  return (
    <App dependencies={dependencies}>
      <DevMenu sections={menuSections} />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
