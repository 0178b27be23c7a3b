import { Platform } from 'react-native';
import { handset } from '#testing/jest/handset.js';
import { launchApp } from '#testing/jest/launchApp.js';
import { addCleaner, askStandIn, newEmail } from '#testing/jest/standIn.js';

const pickOnIos = async (app, label, timestamp) => {
  const picker = await app.screen.findByLabelText(label);
  const openedOn = picker.props.date;
  picker.props.onChange({ nativeEvent: { timestamp } });
  await app.waitFor(() => expect(picker.props.date).not.toBe(openedOn));
  return new Date(openedOn);
};

const pickOnAndroid = async (app, label, timestamp) => {
  const button = await app.screen.findByRole('button', { name: new RegExp(`^${label},`) });
  const nameBefore = button.props.accessibilityLabel;
  app.fireEvent.press(button);
  const { options, answer } = handset.dialogs.pop();
  answer({ action: 'dateSetAction', timestamp });
  await app.waitFor(() => expect(button.props.accessibilityLabel).not.toBe(nameBefore));
  return new Date(options.value);
};

/** Picks a moment in the system's picker, and gives the one that the picker opened on. */
const pick = (app, label, moment) =>
  (Platform.OS === 'ios' ? pickOnIos : pickOnAndroid)(app, label, moment.getTime());

test('A new cleaner signs in and sets up, and the hours picked are the hours saved', async () => {
  const email = newEmail();
  const app = await launchApp();
  await app.type('Email', email);
  await app.tap('Send code');
  await app.see(/We sent 6 digits/);
  await app.type('Code', (await askStandIn(`/__control/code?email=${email}`)).code);
  await app.tap('Sign in');

  await app.type('Display name', 'Sample Cleaning');
  await app.type('Phone', '0491 570 156');
  await app.tap('Next');
  await app.tap('Add package');
  await app.type('Name', 'Standard clean');
  await app.type('Base fee', '80');
  await app.type('Minutes per room', '30');
  await app.tap('Save');
  await app.tap('Next');
  await app.tap('Add area');
  await app.type('Suburb or postcode', '2010');
  await app.tap('Surry Hills NSW 2010');
  await app.tap('Save');
  await app.tap('Next');

  app.fireEvent(await app.screen.findByLabelText('Monday'), 'valueChange', true);
  const shown = await pick(app, 'Monday start', new Date(2024, 0, 10, 7, 45));
  expect([shown.getHours(), shown.getMinutes()]).toEqual([9, 0]);
  await pick(app, 'Monday end', new Date(2024, 0, 10, 0, 0));
  await app.tap('Finish');

  await app.see(/^No requests yet/);
  const { accessToken } = JSON.parse(handset.keychain.get('session'));
  const { items } = await askStandIn('/availability', { token: accessToken });
  expect(items).toMatchObject([{ weekday: 1, startMin: 465, endMin: 1440 }]);
});

test('The date picked is the date blocked, even late in that day', async () => {
  const cleaner = await addCleaner();
  const app = await launchApp(cleaner);
  await app.openTab('Schedule');
  await app.see('Nothing booked.');
  await app.openTab('Blocked dates');
  const year = new Date().getFullYear() + 1;
  await pick(app, 'Date to block', new Date(year, 0, 2, 23, 30));
  await app.tap('Block date');
  await app.seeNo('No blocked dates');
  expect((await cleaner.read('/blocked-dates')).items).toMatchObject([{ date: `${year}-01-02` }]);
});

test('A request can be accepted, and every screen under Earnings and Profile opens', async () => {
  const cleaner = await addCleaner();
  await cleaner.addJob({ status: 'completed', inMinutes: -5000 });
  const request = await cleaner.addJob({ status: 'requested', inMinutes: 5000 });
  const app = await launchApp(cleaner);
  await app.openJob(request);
  await app.tap('Accept');
  await app.see(/^Start opens at/);
  await app.tap('Back');

  await app.openTab('Earnings');
  await app.see('Alex, Surry Hills');
  await app.tap('Withdraw');
  await app.see('Withdraw to your bank');
  await app.tap('Close');

  await app.openTab('Profile');
  for (const [row, words] of [
    [/^Edit profile/, 'Customers never see this.'],
    [/^Reviews/, 'No reviews yet'],
    [/^Packages/, 'Standard clean'],
    [/^Recurring discounts/, /^Up to 50% off/],
    [/^Service areas/, 'Within 20 km'],
  ]) {
    await app.tap(row);
    await app.see(words);
    await app.tap('Back');
  }

  await app.tap(/^Extras/);
  await app.tap(/^Fridge/);
  await app.tap('Delete extra');
  await app.tap('Delete');
  await app.see('No extras yet');
  await app.tap('Back');

  await app.tap('Sign out');
  await app.see('Send code');
  expect(handset.keychain.size).toBe(0);
});
