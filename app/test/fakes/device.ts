import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What the faked native modules read. A test changes it to put the phone in some state. */
export const device = {
  folder: mkdtempSync(join(tmpdir(), 'feltbog-phone-')),
  coords: { latitude: 56.1572, longitude: 10.2107, accuracy: 8 },
  locationAllowed: true,
  cameraAllowed: true,
  mayReadPhotoPlaces: false,
  /** What the camera and the library give next. */
  pickedAssets: [],
  /** What the camera took while the app was ended. */
  pendingAssets: [],
  locationListeners: new Set(),
  /** How old the first fix of each watch is. */
  firstFixAgeMs: 0,
  moveTo(coords) {
    device.coords = coords;
    for (const listener of device.locationListeners) listener({ coords, timestamp: Date.now() });
  },
  isFull: () => false,
  requireSpace() {
    if (device.isFull()) throw new Error('No space left on device');
  },
  secrets: new Map(),
  toasts: [],
  networkListeners: new Set(),
  online: true,
  setOnline(online) {
    device.online = online;
    for (const listener of device.networkListeners) listener({ isConnected: online });
  },
};
