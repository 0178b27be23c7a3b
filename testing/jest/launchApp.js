import { SECOND } from '#rules/time.js';
import { handset } from './handset';
import { standInAddress } from './standIn';

const PATIENCE = 60 * SECOND;
const stops = [];

export const killApp = async () => {
  for (const stop of stops.splice(0)) await stop();
};

/** Runs the app's code from nothing, as the system does, with no screen. */
export const bootApp = async () => {
  await killApp();
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = standInAddress();
  require('react-native/Libraries/Core/setUpXHR');
  require('../../index');
  stops.push(require('./fakeNetworking').networkQuiet, require('@stores/phone').phone.close);
};

/** Opens the app, signed in as `cleaner` if one is given, and drives it as a person would. */
export const launchApp = async (cleaner) => {
  if (cleaner) handset.keychain.set('session', JSON.stringify(cleaner.session));
  await bootApp();
  const { createElement } = require('react');
  const { configure, fireEvent, render, waitFor } = require('@testing-library/react-native/pure');
  configure({ asyncUtilTimeout: PATIENCE });
  // Replies from a real server arrive when they will, so updates cannot be confined to act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = render(createElement(require('../../App').default));
  stops.unshift(screen.unmount);

  const press = async (role, name) =>
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

  return {
    screen,
    fireEvent,
    waitFor,
    see: (text) => screen.findByText(text),
    seeNo: (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0)),
    tap: (name) => press('button', name),
    openTab: (name) => press('tab', name),
    openJob: async (job) => fireEvent.press(await screen.findByTestId(`job-${job.id}`)),
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
  };
};
