import RNCalendarEvents from 'react-native-calendar-events';
import { createCalendarReader } from '../createCalendarReader';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  fetchAllEvents: jest.fn(),
  findCalendars: jest.fn(),
  requestPermissions: jest.fn(),
}));

const START_AT = Date.parse('2027-01-11T08:00:00Z');
const END_AT = Date.parse('2027-01-18T08:00:00Z');

const reader = createCalendarReader();

function buildCalendarEvent(overrides) {
  return {
    id: 'dentist',
    calendar: { id: 'personal' },
    title: 'Dentist',
    location: '12 Hill Street',
    startDate: '2027-01-11T08:15:00.000Z',
    allDay: false,
    ...overrides,
  };
}

function readItems(calendarEvents) {
  RNCalendarEvents.fetchAllEvents.mockResolvedValue(calendarEvents);
  return reader.getItems('personal', START_AT, END_AT);
}

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['hasPermission', 'checkPermissions'],
  ['requestPermission', 'requestPermissions'],
])('%s', (methodName, libraryMethodName) => {
  it.each([
    ['authorized', true],
    ['denied', false],
    ['restricted', false],
    ['undetermined', false],
  ])('maps %s to %s', async (status, expected) => {
    RNCalendarEvents[libraryMethodName].mockResolvedValue(status);

    expect(await reader[methodName]()).toBe(expected);
  });

  it('asks for read-only access', async () => {
    await reader[methodName]();

    expect(RNCalendarEvents[libraryMethodName]).toHaveBeenCalledWith(true);
  });
});

describe('getCalendars', () => {
  it('uses the source as the account name', async () => {
    RNCalendarEvents.findCalendars.mockResolvedValue([
      { id: '1', title: 'Home', source: 'iCloud' },
    ]);

    expect(await reader.getCalendars()).toEqual([
      { id: '1', title: 'Home', accountName: 'iCloud' },
    ]);
  });

  it('lists the primary calendar first', async () => {
    RNCalendarEvents.findCalendars.mockResolvedValue([
      { id: 'birthdays', isPrimary: false },
      { id: 'holidays' },
      { id: 'personal', isPrimary: true },
    ]);

    const calendars = await reader.getCalendars();

    expect(calendars.map(({ id }) => id)).toEqual([
      'personal',
      'birthdays',
      'holidays',
    ]);
  });

  it('maps null text to empty strings', async () => {
    RNCalendarEvents.findCalendars.mockResolvedValue([
      { id: '1', title: null, source: null },
    ]);

    expect(await reader.getCalendars()).toEqual([
      { id: '1', title: '', accountName: '' },
    ]);
  });

  it('rejects if the read fails', async () => {
    RNCalendarEvents.findCalendars.mockRejectedValue(new Error('Read failure'));

    await expect(reader.getCalendars()).rejects.toThrow('Read failure');
  });
});

describe('getItems', () => {
  it('queries one calendar with ISO 8601 dates', async () => {
    await readItems([]);

    expect(RNCalendarEvents.fetchAllEvents).toHaveBeenCalledWith(
      '2027-01-11T08:00:00.000Z',
      '2027-01-18T08:00:00.000Z',
      ['personal'],
    );
  });

  it('converts an item', async () => {
    expect(await readItems([buildCalendarEvent()])).toEqual([
      {
        id: 'dentist',
        title: 'Dentist',
        location: '12 Hill Street',
        startAt: 1799655300000,
        isAllDay: false,
        isRecurring: false,
      },
    ]);
  });

  it('keeps the all-day flag', async () => {
    const [item] = await readItems([buildCalendarEvent({ allDay: true })]);

    expect(item.isAllDay).toBe(true);
  });

  it('maps a null title to an empty string', async () => {
    const [item] = await readItems([buildCalendarEvent({ title: null })]);

    expect(item.title).toBe('');
  });

  it.each([null, '', ' '])('maps the location %j to null', async location => {
    const [item] = await readItems([buildCalendarEvent({ location })]);

    expect(item.location).toBeNull();
  });

  it.each([null, '', '2027-13-45T08:00:00.000Z', '٢٠٢٧-٠١-١١T٠٨:١٥:٠٠.٠٠٠Z'])(
    'omits only the item whose start is %j',
    async startDate => {
      const items = await readItems([
        buildCalendarEvent({ id: 'invalid', startDate }),
        buildCalendarEvent({ id: 'valid' }),
      ]);

      expect(items.map(item => item.id)).toEqual(['valid']);
    },
  );

  it.each([{ id: 'work' }, null])(
    'omits an item whose calendar is %j',
    async calendar => {
      expect(await readItems([buildCalendarEvent({ calendar })])).toEqual([]);
    },
  );

  it('rejects if the read fails', async () => {
    RNCalendarEvents.fetchAllEvents.mockRejectedValue(
      new Error('Read failure'),
    );

    await expect(reader.getItems('personal', START_AT, END_AT)).rejects.toThrow(
      'Read failure',
    );
  });
});
