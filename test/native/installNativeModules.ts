/**
 * Resets the module registry and installs fake native modules. A service that is
 * required afterwards runs its library's real JavaScript against them.
 */
export function installNativeModules(platform, nativeModules) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** NativeEventEmitter requires these methods of a native module. */
export const EVENT_EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
};
