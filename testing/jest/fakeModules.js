import { randomUUID } from 'node:crypto';
import { handset } from './handset';

const listenIn = (listeners, listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const asyncStorage = {
  getItem: async (key) => handset.storage.get(key) ?? null,
  setItem: async (key, value) => void handset.storage.set(key, value),
  removeItem: async (key) => void handset.storage.delete(key),
  getAllKeys: async () => [...handset.storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, handset.storage.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => handset.storage.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => handset.storage.delete(key)),
};

const keychain = () => {
  if (handset.isLocked) throw new Error('User interaction is not allowed.');
  return handset.keychain;
};

export const secureStore = {
  getItemAsync: async (key) => keychain().get(key) ?? null,
  setItemAsync: async (key, value) => void keychain().set(key, value),
  deleteItemAsync: async (key) => void keychain().delete(key),
};

export const netInfo = {
  configure: () => undefined,
  addEventListener: (listener) => listenIn(handset.networkListeners, listener),
};

export const appState = {
  get currentState() {
    return handset.appState;
  },
  addEventListener: (name, listener) => ({ remove: listenIn(handset.appStateListeners, listener) }),
};

export const taskManager = { defineTask: (name, task) => handset.definedTasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => handset.registeredTasks.add(name),
};

export const location = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: -33.8688, longitude: 151.2093 } }),
};

export const clipboard = {
  setStringAsync: async (text) => {
    handset.clipboard = text;
    return true;
  },
};

export const linking = { openURL: async (url) => handset.openedLinks.push(url) };

export const constants = {
  get expoConfig() {
    return { extra: { hasMapKey: handset.hasMapKey } };
  },
};

export const crypto = { randomUUID };

export const maps = {
  __esModule: true,
  default: () => {
    handset.mapsMounted += 1;
    return null;
  },
  Circle: 'Circle',
  Marker: 'Marker',
};

/** Android's date or time dialog, which stays open until a test answers it. */
export const pickerDialog = {
  __esModule: true,
  default: { open: (options) => new Promise((answer) => handset.dialogs.push({ options, answer })) },
};
