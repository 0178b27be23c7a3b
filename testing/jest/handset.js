const asBought = () => ({
  storage: new Map(),
  keychain: new Map(),
  isLocked: false,
  hasSignal: true,
  hasMapKey: false,
  mapsMounted: 0,
  appState: 'active',
  noticePermission: 'undetermined',
  allowsNotices: true,
  noticeChannels: new Set(),
  shownNotices: [],
  definedTasks: new Map(),
  registeredTasks: new Set(),
  networkListeners: new Set(),
  appStateListeners: new Set(),
  dialogs: [],
  openedLinks: [],
  clipboard: '',
});

/** What the faked device holds. It is global because, like a phone, it outlasts each launch of the app. */
export const handset = (globalThis.testHandset ??= asBought());

export const wipeHandset = () => Object.assign(handset, asBought());
