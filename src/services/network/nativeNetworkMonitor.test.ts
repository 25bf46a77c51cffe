import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../../../test/native/installNativeModules';

// The iOS module reports no isInternetReachable, which starts the library's probe.
const WIFI_STATE = { type: 'wifi', isConnected: true, details: {} };
const OFFLINE_STATE = { type: 'none', isConnected: false, details: {} };

function createMonitor() {
  const getCurrentState = jest.fn(async () => WIFI_STATE);
  installNativeModules('ios', {
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      configure: () => {},
      getCurrentState,
    },
  });
  const monitor =
    require('./nativeNetworkMonitor').createNativeNetworkMonitor();
  return { monitor, getCurrentState };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
});

test('reports a connection without contacting any server', async () => {
  const { monitor } = createMonitor();

  expect(await monitor.isConnected()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('detects a lost connection that emitted no event', async () => {
  const { monitor, getCurrentState } = createMonitor();
  await monitor.isConnected();

  getCurrentState.mockResolvedValue(OFFLINE_STATE);

  expect(await monitor.isConnected()).toBe(false);
});
