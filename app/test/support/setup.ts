import { runInThisContext } from 'node:vm';
import { device as mockDevice } from '../fakes/device.ts';

// The presets replace these with versions that need a phone. The tests talk to a real server with Node's own.
const { fetch: nodeFetch, FormData, Blob, AbortController } = runInThisContext('globalThis');
const fetch = (...request) =>
  mockDevice.online ? nodeFetch(...request) : Promise.reject(new TypeError('Network request failed'));
Object.assign(globalThis, { fetch, FormData, Blob, AbortController });

jest.mock('expo-sqlite', () => require('../fakes/expo-sqlite.ts'));
jest.mock('expo-file-system', () => require('../fakes/expo-file-system.ts'));
jest.mock('expo-image-manipulator', () => require('../fakes/expo-image-manipulator.ts'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('burnt', () => ({ toast: ({ title }) => mockDevice.toasts.push(title) }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'Burnt' ? {} : jest.requireActual('expo').requireOptionalNativeModule(name),
}));

jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockDevice.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => mockDevice.secrets.set(key, value),
  deleteItemAsync: async (key) => mockDevice.secrets.delete(key),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockDevice.online }),
  addNetworkStateListener(listener) {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: mockDevice.locationAllowed }),
  async watchPositionAsync(_options, onLocation) {
    onLocation({ coords: mockDevice.coords, timestamp: Date.now() - mockDevice.firstFixAgeMs });
    mockDevice.locationListeners.add(onLocation);
    return { remove: () => mockDevice.locationListeners.delete(onLocation) };
  },
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockDevice.cameraAllowed }),
  getPendingResultAsync: async () => ({ assets: mockDevice.pendingAssets.splice(0) }),
  launchCameraAsync: async () => ({ assets: mockDevice.pickedAssets }),
  async launchImageLibraryAsync({ legacy }) {
    const hidesPlaces = require('react-native').Platform.OS === 'android' && !(legacy && mockDevice.mayReadPhotoPlaces);
    const hidden = hidesPlaces ? { GPSLatitude: 0, GPSLongitude: 0 } : {};
    return { assets: mockDevice.pickedAssets.map(({ uri, exif }) => ({ uri, exif: { ...exif, ...hidden } })) };
  },
}));

require('react-native').PermissionsAndroid.request = async (permission) => {
  mockDevice.mayReadPhotoPlaces ||= permission.endsWith('ACCESS_MEDIA_LOCATION');
  return 'granted';
};

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class NativeMap extends Component {
    animateToRegion() {}
    render = () => createElement('NativeMap', this.props);
  }
  return { __esModule: true, default: NativeMap, Marker: 'Marker', Polygon: 'Polygon' };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
