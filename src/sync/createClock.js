import { MINUTE } from '#rules/time.js';

const KEY = 'clock';
// Phones nudge their own clocks back by a moment now and then.
const NUDGE = MINUTE;

/** The app's one clock: the phone's, corrected by the last reply from the server, and kept across restarts. */
export const createClock = ({ storage, deviceNow, report }) => {
  let contact = { offset: 0, deviceTime: 0, serverTime: 0 };

  const keep = (next) => {
    contact = next;
    storage.setItem(KEY, JSON.stringify(contact)).catch(report);
  };

  const load = async () => {
    try {
      const stored = JSON.parse(await storage.getItem(KEY));
      const isWhole = Object.keys(contact).every((field) => Number.isFinite(stored?.[field]));
      if (isWhole && contact.serverTime === 0) contact = stored;
    } catch (error) {
      report(error);
    }
  };

  // The server read its clock some time between `sentAt` and now. A correction that fits that span is
  // kept, so a reply held up by a bad link or a sleeping phone cannot spoil a good one.
  const correct = (serverTime, sentAt) => {
    const deviceTime = deviceNow();
    const offset = Math.max(serverTime - deviceTime, Math.min(contact.offset, serverTime - sentAt));
    keep({ offset, deviceTime, serverTime });
  };

  return {
    load,
    correct,
    // Whatever the phone says, it is no earlier than the last time the server gave.
    now: () => Math.max(deviceNow() + contact.offset, contact.serverTime),
    deviceNow,
    looksWrong: () => deviceNow() < contact.deviceTime - NUDGE,
    dropCorrection: () => keep({ ...contact, offset: 0, deviceTime: deviceNow() }),
  };
};
