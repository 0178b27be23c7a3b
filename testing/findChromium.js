import { existsSync } from 'node:fs';
import { onPath } from './onPath.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The path of the browser to test in, or undefined if this machine has none. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || [...NAMES.flatMap(onPath), ...MACOS_PLACES].find(existsSync);
