import { expect, test } from '@playwright/test';
import {
  clickButton,
  locateVisibleText,
  openApp,
  saveEvent,
  setClockTime,
} from './appPage.mjs';

test.beforeEach(({ page }) => openApp(page));

test('a new user plans an event and completes its run', async ({ page }) => {
  await clickButton(page, 'New event');
  await page.getByLabel('Title').fill('Work');
  await clickButton(page, /^Arrival time/);
  await page.getByLabel('Hour').getByText('09').click();
  await clickButton(page, 'Set');
  await page.getByLabel('Hour').waitFor({ state: 'detached' });
  await clickButton(page, 'Add task');
  await page.keyboard.type('Shower\nGet dressed\nPack bag', { delay: 20 });
  await clickButton(page, 'Save');
  await clickButton(page, '20 min');
  await expect(locateVisibleText(page, '08:40')).toBeVisible();

  await setClockTime(page, '08:00');
  for (const [taskName, doneTimeText] of [
    ['Shower', '08:15'],
    ['Get dressed', '08:25'],
    ['Pack bag', '08:34'],
  ]) {
    await expect(locateVisibleText(page, taskName)).toBeVisible();
    await page.getByTestId('task-countdown').waitFor();
    await setClockTime(page, doneTimeText);
    await clickButton(page, 'Done');
  }

  await expect(locateVisibleText(page, 'Time to leave')).toBeVisible();
  await clickButton(page, "I'm leaving");
  await expect(
    locateVisibleText(page, 'Today · ready with 6 min to spare'),
  ).toBeVisible();
});

test('a late commuter catches up on each weekday without planning again', async ({
  page,
}) => {
  await saveEvent(page, { repeatWeekdays: [1, 2, 3, 4, 5] });

  for (const dayOfMonth of [11, 12, 13, 14, 15]) {
    const date = `2027-01-${dayOfMonth}`;
    await setClockTime(page, '08:15:30', date);
    await page.reload();
    await clickButton(page, 'Catch up and leave on time');
    await clickButton(page, 'Apply');
    for (const doneTimeText of ['08:27', '08:35', '08:39']) {
      await setClockTime(page, doneTimeText, date);
      await clickButton(page, 'Done');
    }
    await clickButton(page, "I'm leaving");
  }

  await expect(page.getByText(/ready with 1 min to spare/)).toHaveCount(5);
});

test('a double tap on the last Skip does not dismiss "Time to leave"', async ({
  page,
}) => {
  await saveEvent(page, { tasks: [{ name: 'Shower', durationMin: 30 }] });
  await setClockTime(page, '08:00');

  await page.getByRole('button', { name: 'Skip' }).dblclick();

  await expect(locateVisibleText(page, 'Time to leave')).toBeVisible();
});

test('an event and its reminders survive a reload', async ({ page }) => {
  await saveEvent(page);

  await page.reload();

  await expect(locateVisibleText(page, 'Next start · Work')).toBeVisible();
  const notifications = await page.evaluate(() =>
    window.doorbyDev.getPendingNotifications(),
  );
  expect(notifications.map(({ fireAt }) => fireAt)).toEqual([
    '2027-01-11T07:55:00.000Z',
    '2027-01-11T08:00:00.000Z',
    '2027-01-11T08:40:00.000Z',
  ]);
});

test('a commute estimate reaches the editor', async ({ page }) => {
  await page.evaluate(() => {
    window.doorbyDev.setCurrentPosition({ lat: 51.5308, lng: -0.1238 });
    window.doorbyDev.setGeocodeResult({
      label: 'Canary Wharf station',
      lat: 51.5054,
      lng: -0.0235,
    });
  });
  await clickButton(page, 'New event');
  await clickButton(page, 'Estimate commute');

  await page.getByLabel('Destination').fill('1 Bank Street');
  await page.keyboard.press('Enter');
  await page.getByRole('radio', { name: 'Transit' }).click();
  await clickButton(page, 'Use 29 min');

  await expect(
    page.getByRole('button', { name: 'Commute, 29 min' }),
  ).toBeVisible();
});

test('dragging a task past two others makes it the last', async ({ page }) => {
  await clickButton(page, 'Use a template');
  await clickButton(page, /^Gym/);
  const { x, y } = await page.getByLabel('Reorder Change').boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 130, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByLabel('Task 3 name')).toHaveValue('Change');
});

test('scrolling the minute wheel sets the time', async ({ page }) => {
  await clickButton(page, 'New event');
  await clickButton(page, /^Arrival time/);

  await page.getByLabel('Minute').hover();
  await page.mouse.wheel(0, 44 * 15);

  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('10:15');
});
