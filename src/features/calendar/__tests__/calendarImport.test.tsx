import { screen } from '@testing-library/react-native';
import { buildCalendarItem } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import { getButton, getHeading } from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  pressButton,
  pressControl,
  reopenApp,
  setClockTime,
} from '../../../../dev/testing/userActions';
import { DAY_MS, MINUTE_MS } from '../../../core/time/units';

async function openImportScreen(calendarItems, configureServices) {
  const app = await renderApp({ calendarItems, configureServices });
  await pressButton('Import from calendar');
  return app;
}

function getOffers() {
  return screen.queryAllByRole('button', { name: 'Import' });
}

describe('offers at 07:18', () => {
  it('are the timed items of the next 7 days, by start', async () => {
    await openImportScreen(
      [
        { title: 'Last', startAt: parseTime('07:18', '2027-01-18') },
        { title: 'Too late', startAt: parseTime('07:19', '2027-01-18') },
        { title: 'Second', startAt: parseTime('12:00') },
        { title: 'First', startAt: parseTime('07:19') },
        { title: 'Started', startAt: parseTime('07:18') },
        { title: 'Holiday', isAllDay: true },
      ].map(item => buildCalendarItem({ id: item.title, ...item })),
    );

    expect(getOffers()).toHaveLength(3);
    expect(screen.root).toHaveTextContent(/First.*Second.*Last/);
  });

  it('exclude an item once its start passes', async () => {
    const { services } = await openImportScreen([buildCalendarItem()]);

    await setClockTime(services, parseTime('14:30'));

    expect(screen.getByText('Nothing in the next 7 days')).toBeOnTheScreen();
  });

  it('create no event until one is saved', async () => {
    await openImportScreen([buildCalendarItem()]);
    await pressButton('Dentist');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  it('mount fewer than 50 rows for 500 items', async () => {
    await openImportScreen(
      Array.from({ length: 500 }, (_, index) =>
        buildCalendarItem({
          id: `item-${index}`,
          title: `Meeting ${index + 1}`,
          startAt: parseTime('08:00') + index * 15 * MINUTE_MS,
        }),
      ),
    );

    expect(getOffers()[0]).toHaveTextContent(/Meeting 1/);
    expect(getOffers().length).toBeLessThan(50);
  });

  it('omit an item with an invalid date and keep the others', async () => {
    await openImportScreen([], ({ calendarReader }) => {
      calendarReader.getItems = async () => [
        buildCalendarItem({ id: 'invalid', title: 'Invalid', startAt: NaN }),
        buildCalendarItem(),
      ];
    });

    expect(getButton('Import')).toHaveTextContent(/Dentist/);
  });
});

describe('Import', () => {
  it('prefills the title, arrival and destination', async () => {
    await openImportScreen([
      buildCalendarItem({
        location: '3 High Street\nLondon',
        startAt: parseTime('14:30', '2027-01-12'),
      }),
    ]);

    await pressButton('Dentist');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
    expect(getButton('Date, Tomorrow')).toBeEnabled();
    expect(getButton('Arrival time, 14:30')).toBeEnabled();
    expect(screen.getByText('3 High Street London')).toBeOnTheScreen();
  });

  it.each([
    ['names an untitled item "Calendar event"', ' ', 'Calendar event'],
    [
      'cuts a title of 300 code points to 60',
      '🦷'.repeat(300),
      '🦷'.repeat(60),
    ],
  ])('%s', async (_title, title, expectedTitle) => {
    await openImportScreen([buildCalendarItem({ title })]);

    await pressButton('Import');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
  });
});

describe('one imported occurrence of five', () => {
  async function importFirstOccurrence() {
    await openImportScreen(
      [0, 1, 2, 3, 4].map(dayOffset =>
        buildCalendarItem({
          id: 'course',
          title: 'Course',
          location: `Room ${dayOffset + 1}`,
          startAt: parseTime('14:30') + dayOffset * DAY_MS,
        }),
      ),
    );
    await pressButton(/Room 1/);
    await pressButton('Add Shower');
    await pressButton('Save');
    await pressButton('20 min');
    await pressButton('Back');
  }

  it('leaves four offers', async () => {
    await importFirstOccurrence();

    expect(getOffers()).toHaveLength(4);
  });

  it('opens its Timeline', async () => {
    await importFirstOccurrence();

    await pressButton('Imported');

    expect(getHeading('Course')).toBeOnTheScreen();
  });

  it('is offered again after its event is deleted', async () => {
    await importFirstOccurrence();
    await pressButton('Imported');

    await pressButton('Delete');
    await pressButton('Delete event');
    await pressButton('Import from calendar');

    expect(getOffers()).toHaveLength(5);
  });
});

describe('unreadable calendar', () => {
  function openWithCallMode(callMode) {
    return openImportScreen([buildCalendarItem()], ({ calendarReader }) =>
      calendarReader.gate.setMode(callMode),
    );
  }

  it('shows progress during a slow read', async () => {
    await openWithCallMode('hang');

    expect(screen.getByText('Reading your calendar…')).toBeOnTheScreen();
  });

  it('reports a read that hangs for 15 s', async () => {
    await openWithCallMode('hang');

    await advanceTime(15_000);

    expect(screen.getByText("Couldn't read your calendar")).toBeOnTheScreen();
  });

  it('recovers from a failed read on "Try again"', async () => {
    const { services } = await openWithCallMode('fail');
    services.calendarReader.gate.setMode('succeed');

    await pressButton('Try again');

    expect(getOffers()).toHaveLength(1);
  });

  it('lets the user replace a removed calendar', async () => {
    await openImportScreen([], ({ calendarReader }) => {
      calendarReader.calendars.shift();
      calendarReader.itemsByCalendarId.family = [buildCalendarItem()];
    });

    await pressButton('Choose another calendar');
    await pressControl('radio', 'Family');

    expect(getOffers()).toHaveLength(1);
  });

  it('reports that sync is off after permission is revoked', async () => {
    const { services } = await openImportScreen([buildCalendarItem()]);

    services.calendarReader.grantsPermission = false;
    await reopenApp(services);

    expect(screen.getByText('Calendar sync is off')).toBeOnTheScreen();
  });
});
