import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCalendarItem,
  buildEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { relaunchApp, renderApp } from '../../../../dev/testing/renderApp';
import {
  pressButton,
  pressControl,
  runAndRender,
} from '../../../../dev/testing/userActions';

describe('calendar sync in Settings', () => {
  async function openSettings(seed) {
    const { services } = await renderApp(seed);
    await pressButton('Settings');
    return services;
  }

  // The role query and toBeChecked do not support AndroidSwitch, whose prop is "on".
  function isSyncEnabled() {
    const { props } = screen.getByLabelText('Calendar sync');
    return props.value ?? props.on;
  }

  function setSyncEnabled(isEnabled) {
    const syncSwitch = screen.getByLabelText('Calendar sync');
    return runAndRender(() => fireEvent(syncSwitch, 'valueChange', isEnabled));
  }

  async function denyPermission() {
    const services = await openSettings({ isPro: true });
    services.calendarReader.grantsPermission = false;
    await setSyncEnabled(true);
    return services;
  }

  it('leads a free user to Paywall', async () => {
    await openSettings();

    await setSyncEnabled(true);

    expect(screen.getByText('Calendar sync comes with Pro.')).toBeOnTheScreen();
  });

  it('offers the items of the chosen calendar', async () => {
    const { calendarReader } = await openSettings({ isPro: true });
    calendarReader.itemsByCalendarId.family = [buildCalendarItem()];

    await setSyncEnabled(true);
    await pressButton('Calendar');
    await pressControl('radio', 'Family');
    await pressButton('Back');
    await pressButton('Import from calendar');

    expect(screen.getByRole('button', { name: 'Dentist' })).toBeEnabled();
  });

  it("removes Home's import button when turned off", async () => {
    await openSettings({ calendarItems: [] });

    await setSyncEnabled(false);
    await pressButton('Back');

    expect(screen.queryByRole('button', { name: /^Import from/ })).toBeNull();
  });

  it('turns off when Pro lapses', async () => {
    const { billing } = await openSettings({ calendarItems: [] });

    await runAndRender(() => billing.setPro(false));

    expect(isSyncEnabled()).toBe(false);
  });

  it('stays off with a message when permission is denied', async () => {
    await denyPermission();

    expect(isSyncEnabled()).toBe(false);
    expect(screen.getByText(/^Calendar access is off/)).toBeOnTheScreen();
  });

  it('clears the denial after a grant in the system settings', async () => {
    const { calendarReader, device } = await denyPermission();

    calendarReader.grantsPermission = true;
    await runAndRender(() => device.reopenApp());

    expect(screen.queryByText(/^Calendar access is off/)).toBeNull();
  });

  it('lists the calendars although reading the items fails', async () => {
    await openSettings({
      calendarItems: [],
      configureServices: ({ calendarReader }) =>
        calendarReader.gate.setMode('fail'),
    });

    await pressButton('Calendar');

    expect(screen.queryAllByRole('radio')).toHaveLength(2);
  });
});

describe('imported 19:00 flight with an arrival at 16:00', () => {
  const NOTICE_PATTERN = /^Flight (moved|is no longer)/;

  function buildFlight(timeText, date) {
    return buildCalendarItem({
      id: 'flight',
      title: 'Flight',
      startAt: parseTime(timeText, date),
    });
  }

  function renderImportedFlight(calendarItems = [buildFlight('19:00')]) {
    const event = buildEvent({
      title: 'Flight',
      arrivalAt: parseTime('16:00'),
      source: 'calendar',
      calendarId: 'personal',
      calendarEventId: 'flight',
      calendarStartAt: parseTime('19:00'),
    });
    return renderApp({ events: [event], calendarItems });
  }

  function reopenWithItems({ calendarReader, device }, items) {
    calendarReader.itemsByCalendarId.personal = items;
    return runAndRender(() => device.reopenApp());
  }

  function getReminderTime({ notifier }) {
    return notifier.getPendingNotifications()[0].fireAt;
  }

  it('has no notice while the item is unchanged', async () => {
    await renderImportedFlight();

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });

  it('reports a move on foreground', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, [buildFlight('20:30')]);

    expect(screen.getByText('Flight moved to 20:30')).toBeOnTheScreen();
  });

  it.each([
    ['Update', '17:30', '16:25'],
    ['Keep', '16:00', '14:55'],
  ])(
    'after a move to 20:30, %s gives an arrival at %s and a reminder at %s',
    async (answer, arrivalText, reminderText) => {
      const { store, services } = await renderImportedFlight();
      await reopenWithItems(services, [buildFlight('20:30')]);

      await pressButton(answer);

      expect(store.getState().openEvents[0].arrivalAt).toBe(
        parseTime(arrivalText),
      );
      expect(getReminderTime(services)).toBe(parseTime(reminderText));
    },
  );

  it.each([
    ['Update', [buildFlight('20:30')]],
    ['Keep', [buildFlight('20:30')]],
    ['Got it', []],
  ])('has no notice after "%s" and a relaunch', async (answer, items) => {
    const app = await renderImportedFlight();
    await reopenWithItems(app.services, items);

    await pressButton(answer);
    await relaunchApp(app);

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });

  it('offers only Keep when the moved arrival would be in the past', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, [buildFlight('09:00')]);

    expect(screen.getByRole('button', { name: 'Keep' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
  });

  it('does not offer a moved item for a second import', async () => {
    const { services } = await renderImportedFlight();
    await reopenWithItems(services, [buildFlight('20:30')]);

    await pressButton('Import from calendar');

    expect(screen.getByRole('button', { name: 'Flight' })).toHaveTextContent(
      /Imported/,
    );
  });

  it('reports a removal and keeps the reminder', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, []);

    expect(screen.getByText(NOTICE_PATTERN)).toHaveTextContent(/no longer/);
    expect(getReminderTime(services)).toBe(parseTime('14:55'));
  });

  it('reports a removal when one other occurrence remains', async () => {
    const nextFlight = {
      ...buildFlight('19:00', '2027-01-18'),
      isRecurring: true,
    };
    const { services } = await renderImportedFlight([
      buildFlight('19:00'),
      nextFlight,
    ]);

    await reopenWithItems(services, [nextFlight]);

    expect(screen.getByText(NOTICE_PATTERN)).toHaveTextContent(/no longer/);
  });

  it('does not report a failed read as a removal', async () => {
    const { services } = await renderImportedFlight();
    services.calendarReader.gate.setMode('fail');

    await reopenWithItems(services, []);

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });

  it('does not report a change of calendar as a removal', async () => {
    await renderImportedFlight();
    await pressButton('Settings');

    await pressButton('Calendar');
    await pressControl('radio', 'Family');
    await pressButton('Back');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});
