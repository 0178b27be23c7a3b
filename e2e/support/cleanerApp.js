import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** The app in `page`, driven as a cleaner would: by roles, names and words. */
export const cleanerApp = (page, server) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const text = (words) =>
    page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
  const field = (name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
  const tab = (name) => page.getByRole('tab', { name });
  const card = (job) => page.getByTestId(`job-${job.id}`).filter({ visible: true });
  const tap = (name) => button(name).click();

  const signIn = async (email) => {
    if (page.url() === 'about:blank') await page.goto(server.address);
    await field('Email').fill(email);
    await tap('Send code');
    await expect(field('Code')).toBeVisible();
    await field('Code').fill(await server.lastCode(email));
    await tap('Sign in');
    await expect(field('Code')).toBeHidden();
  };

  const complete = async (note) => {
    await tap('Complete job');
    if (note) await field('Note (optional)').fill(note);
    await tap('Mark complete');
  };

  /** Checks the screen with axe at both phone sizes, and leaves pictures in test-results/screens. */
  const inspect = async (name) => {
    for (const size of [SMALL_PHONE, PHONE]) {
      await page.setViewportSize(size);
      // Sheets and toasts are still sliding.
      await page.waitForTimeout(450);
      await page.screenshot({ path: `test-results/screens/${name}-${size.width}.png` });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 300)}`))
        .toEqual([]);
    }
  };

  /** Resolves once the app's files are stored for opening offline. */
  const installed = () => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

  const comeToForeground = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  return {
    page,
    button,
    text,
    field,
    tab,
    card,
    tap,
    signIn,
    complete,
    inspect,
    installed,
    comeToForeground,
  };
};
