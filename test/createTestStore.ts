import { loadAppStore } from '../src/redux/loadAppStore';
import { createTestDependencies } from './createTestDependencies';

/** The real store and SQLite without the screens. Takes the options of `createTestDependencies`. */
export async function createTestStore(options) {
  const dependencies = await createTestDependencies(options);
  return {
    ...dependencies,
    dependencies,
    store: await loadAppStore(dependencies),
  };
}
