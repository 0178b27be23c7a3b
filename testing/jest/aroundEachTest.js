import { format } from 'node:util';
import { wipeHandset } from './handset';
import { killApp } from './launchApp';
import { startStandIn, stopStandIn } from './standIn';

beforeAll(startStandIn);
afterAll(stopStandIn);

// On a phone these are the red boxes: text outside a Text, a bad prop, a missing key.
let errors;
beforeEach(() => {
  wipeHandset();
  errors = jest.spyOn(console, 'error').mockReset();
});

afterEach(async () => {
  await killApp();
  const logged = errors.mock.calls.map((call) => format(...call));
  jest.restoreAllMocks();
  expect(logged).toEqual([]);
});
