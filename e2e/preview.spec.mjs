import { expect, test } from '@playwright/test';
import {
  clickButton,
  locateVisibleText,
  openApp,
  saveEvent,
} from './appPage.mjs';

const ALL_SCENARIOS_TIMEOUT_MS = 20 * 60_000;

test.describe('in a US browser', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test('times are in its zone and 12-hour format', async ({ page }) => {
    await openApp(page);

    await saveEvent(page, { repeatWeekdays: [1] });

    await expect(locateVisibleText(page, 'Leave 3:40 AM')).toBeVisible();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1200, height: 900 } });

  test("the dev panel moves the app's clock", async ({ page }) => {
    await openApp(page);
    await saveEvent(page);

    await clickButton(page, 'Jump 1 h');

    await expect(locateVisibleText(page, 'Task 1 of 3')).toBeVisible();
  });
});

test('every scenario opens without an error', async ({ page }) => {
  test.setTimeout(ALL_SCENARIOS_TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', error => errors.push(`${page.url()}: ${error.message}`));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !page.url().endsWith('app-render-error')
    ) {
      errors.push(`${page.url()}: ${message.text()}`);
    }
  });
  await page.goto('/');
  await page.waitForSelector('body[data-ready]');

  for (const name of await page.evaluate(() =>
    window.doorbyDev.getScenarioNames(),
  )) {
    await test.step(name, async () => {
      await page.goto(`/?scenario=${name}`);
      await page.waitForSelector('body[data-ready]', { timeout: 60_000 });
    });
  }

  expect(errors).toEqual([]);
});
