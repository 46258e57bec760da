import { screen } from '@testing-library/react-native';
import {
  buildCalendarItem,
  buildEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { relaunchApp, renderApp } from '../../../../dev/testing/renderApp';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import {
  pressButton,
  pressControl,
  reopenApp,
} from '../../../../dev/testing/userActions';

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

  function reopenWithItems(services, items) {
    services.calendarReader.itemsByCalendarId.personal = items;
    return reopenApp(services);
  }

  function getReminderTime({ notifier }) {
    return notifier.getPendingNotifications()[0].fireAt;
  }

  it('has no notice while the item is unchanged', async () => {
    await renderImportedFlight();

    expect(screen.queryByText(NOTICE_PATTERN)).not.toBeOnTheScreen();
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
    async (buttonName, arrivalText, reminderText) => {
      const { store, services } = await renderImportedFlight();
      await reopenWithItems(services, [buildFlight('20:30')]);

      await pressButton(buttonName);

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
  ])('has no notice after "%s" and a relaunch', async (buttonName, items) => {
    const app = await renderImportedFlight();
    await reopenWithItems(app.services, items);

    await pressButton(buttonName);
    await relaunchApp(app);

    expect(screen.queryByText(NOTICE_PATTERN)).not.toBeOnTheScreen();
  });

  it('offers only Keep when the moved arrival would be in the past', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, [buildFlight('09:00')]);

    expect(getButton('Keep')).toBeEnabled();
    expect(queryButton('Update')).not.toBeOnTheScreen();
  });

  it('does not offer a moved item for a second import', async () => {
    const { services } = await renderImportedFlight();
    await reopenWithItems(services, [buildFlight('20:30')]);

    await pressButton('Import from calendar');

    expect(getButton('Flight')).toHaveTextContent(/Imported/);
  });

  it('reports a removal', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, []);

    expect(screen.getByText(NOTICE_PATTERN)).toHaveTextContent(/no longer/);
  });

  it('keeps the reminder after a removal', async () => {
    const { services } = await renderImportedFlight();

    await reopenWithItems(services, []);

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

    expect(screen.queryByText(NOTICE_PATTERN)).not.toBeOnTheScreen();
  });

  it('does not report a change of calendar as a removal', async () => {
    await renderImportedFlight();
    await pressButton('Settings');

    await pressButton('Calendar');
    await pressControl('radio', 'Family');
    await pressButton('Back');

    expect(screen.queryByText(NOTICE_PATTERN)).not.toBeOnTheScreen();
  });
});
