import { spawnSync } from 'node:child_process';
import { Platform } from 'react-native';
import { handset } from '#testing/jest/handset.js';
import { bootApp, killApp, launchApp } from '#testing/jest/launchApp.js';
import { addCleaner, askStandIn } from '#testing/jest/standIn.js';

const SAVED_ON_PHONE = 'Saved on phone · syncing when online';
const SYNCED = /^Synced \d/;
const NOTICES_OFF = 'Notifications are off. Refresh manually for new requests.';
const isIos = Platform.OS === 'ios';

const openOnJob = async () => {
  const cleaner = await addCleaner();
  const job = await cleaner.addJob();
  const app = await launchApp(cleaner);
  await app.openJob(job);
  await app.see(job.address);
  return { app, cleaner, job, onServer: () => cleaner.read(`/jobs/${job.id}`) };
};

const complete = async (app, note) => {
  await app.tap('Complete job');
  await app.type('Note (optional)', note);
  await app.tap('Mark complete');
  await app.see('Job done');
};

const comeToForeground = () => [...handset.appStateListeners].forEach((listener) => listener('active'));

describe('on site', () => {
  test('With no map key a job shows its address, starts and completes, and Android never mounts the map', async () => {
    const { app, job, onServer } = await openOnJob();
    await app.tap('Copy');
    await app.tap('Open in Maps');
    await app.tap('Show distance');
    await app.see('1.9 km from you, in a straight line');
    expect(handset.clipboard).toBe(job.address);
    expect(handset.openedLinks).toEqual([
      `${isIos ? 'maps://?daddr=' : 'geo:0,0?q='}${encodeURIComponent(job.address)}`,
    ]);

    await app.tap('Start job');
    await complete(app, 'Oven done too 🧽');
    await app.see(SYNCED);
    expect(await onServer()).toMatchObject({ status: 'completed', completionNote: 'Oven done too 🧽' });
    expect(handset.mapsMounted > 0).toBe(isIos);
  });

  test('With a map key the map is shown, and a tap syncs whatever NetInfo says', async () => {
    handset.hasMapKey = true;
    const { app, onServer } = await openOnJob();
    expect(handset.mapsMounted).toBeGreaterThan(0);

    for (const [isConnected, tap, status] of [
      [false, () => app.tap('Start job'), 'in_progress'],
      [null, () => complete(app, ''), 'completed'],
    ]) {
      handset.hasSignal = false;
      await tap();
      await app.see('Offline');
      await app.see(SAVED_ON_PHONE);
      handset.hasSignal = true;
      handset.networkListeners.forEach((listener) => listener({ isConnected, isInternetReachable: null }));
      await app.see(SYNCED);
      await app.seeNo('Offline');
      expect(await onServer()).toMatchObject({ status });
    }
  });

  test('The background task sends what a killed app left, with no screen', async () => {
    const { app, cleaner, onServer } = await openOnJob();
    handset.hasSignal = false;
    await app.tap('Start job');
    await complete(app, 'Left the key.');
    await killApp();
    expect(await onServer()).toMatchObject({ status: 'accepted' });

    Object.assign(handset, { hasSignal: true, appState: 'background' });
    await bootApp();
    const [name] = handset.registeredTasks;
    await handset.definedTasks.get(name)();
    expect(await onServer()).toMatchObject({ status: 'completed', completionNote: 'Left the key.' });
    expect((await cleaner.read('/ledger')).items).toHaveLength(1);
    expect([...handset.storage.keys()].filter((key) => key.startsWith('queue/'))).toEqual([]);
  });
});

test('A locked keychain signs nobody out, and is read again on foreground', async () => {
  const cleaner = await addCleaner();
  await cleaner.addJob();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  handset.isLocked = true;
  const app = await launchApp(cleaner);
  await app.see('Your sign-in could not be read');
  expect(warn).toHaveBeenCalledWith(new Error('User interaction is not allowed.'));

  handset.isLocked = false;
  comeToForeground();
  await app.see('Ready to start');
});

test('A keychain that never opens still leaves a way to sign in', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  handset.isLocked = true;
  const app = await launchApp(await addCleaner());
  await app.tap('Sign in again');
  await app.see('Send code');
});

describe('notices', () => {
  test('A refusal shows the banner, until notifications are turned on in Settings', async () => {
    handset.allowsNotices = false;
    const app = await launchApp(await addCleaner());
    await app.see(NOTICES_OFF);
    expect(handset.noticePermission).toBe('denied');

    handset.noticePermission = 'granted';
    comeToForeground();
    await app.seeNo(NOTICES_OFF);
  });

  test('Permission is asked for, and an emitted cancellation is shown and changes the job', async () => {
    let channel;
    jest.doMock('./createLocalPushChannel', () => ({
      createLocalPushChannel: (parts) =>
        // Its own asking would deliver the notice too, and hide an `emit` that did nothing.
        (channel = jest
          .requireActual('./createLocalPushChannel')
          .createLocalPushChannel({ ...parts, fetchLatest: async () => [] })),
    }));
    const { app, cleaner, job } = await openOnJob();
    jest.dontMock('./createLocalPushChannel');
    await app.waitFor(() => expect(handset.noticePermission).toBe('granted'));

    await askStandIn(`/customer/jobs/${job.id}/cancel`, { body: {}, token: 'stand-in' });
    channel.emit((await cleaner.read('/notices')).items[0]);
    await app.see(/^Alex cancelled this job at/);
    await app.seeNo('Start job');
    expect(handset.shownNotices).toEqual([
      { title: 'Job cancelled', body: expect.stringMatching(/^Surry Hills, /) },
    ]);
  });
});

describe('a release build', () => {
  const addressFrom = (setting) => {
    jest.resetModules();
    jest.replaceProperty(globalThis, '__DEV__', false);
    process.env.EXPO_PUBLIC_API_URL = setting;
    return require('./serverAddress').serverAddress;
  };

  test.each(['http://jobs.example.com', 'jobs.example.com', 'https://', ''])('refuses "%s"', (setting) => {
    expect(() => addressFrom(setting)).toThrow(/EXPO_PUBLIC_API_URL to use HTTPS/);
  });

  test('stops bundling at an address that is not HTTPS', () => {
    const bundle = ['export:embed', '--platform', Platform.OS, '--dev', 'false'];
    const { status, stderr } = spawnSync(
      process.execPath,
      [
        'node_modules/expo/bin/cli',
        ...bundle,
        '--entry-file',
        'index.js',
        '--bundle-output',
        '.cache/refused.js',
      ],
      {
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          NODE_ENV: 'production',
          EXPO_PUBLIC_API_URL: 'http://jobs.example.com',
        },
      },
    );
    expect(String(stderr)).toMatch(/EXPO_PUBLIC_API_URL to use HTTPS/);
    expect(status).not.toBe(0);
  });

  test('takes an HTTPS address as it was pasted', () => {
    expect(addressFrom(' https://jobs.example.com/ ')).toBe('https://jobs.example.com');
  });
});
