import {
  buildCalendarItem,
  buildEvent,
  runEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  acknowledgeCalendarChange,
  applyCalendarMove,
  findCalendarChanges,
} from '../changes';

const NOW = parseTime('07:00');

/** Defaults to a 19:00 flight with an arrival at 16:00. */
function buildImport(overrides) {
  return buildEvent({
    arrivalAt: parseTime('16:00'),
    calendarId: 'personal',
    calendarEventId: 'flight',
    calendarStartAt: parseTime('19:00'),
    ...overrides,
  });
}

function buildItem(timeText, date) {
  return buildCalendarItem({
    id: 'flight',
    startAt: parseTime(timeText, date),
  });
}

function findChanges(items, events = [buildImport()]) {
  return findCalendarChanges(events, 'personal', items);
}

describe('findCalendarChanges', () => {
  it('reports nothing for an unchanged item', () => {
    expect(findChanges([buildItem('19:00')])).toEqual([]);
  });

  it.each([
    ['a single item', [buildItem('20:30')]],
    ['an item that is listed twice', [buildItem('20:30'), buildItem('20:30')]],
    [
      'one occurrence of a daily item',
      [
        buildItem('19:00', '2027-01-10'),
        buildItem('20:30'),
        buildItem('19:00', '2027-01-12'),
      ],
    ],
  ])('reports the move of %s', (_title, items) => {
    expect(findChanges(items)).toMatchObject([
      { kind: 'moved', itemStartAt: parseTime('20:30') },
    ]);
  });

  it.each([
    ['a single item', [buildCalendarItem()]],
    [
      'one occurrence of a daily item',
      [buildItem('19:00', '2027-01-12'), buildItem('19:00', '2027-01-13')],
    ],
  ])('reports the removal of %s', (_title, items) => {
    expect(findChanges(items)).toMatchObject([{ kind: 'removed' }]);
  });

  it('does not report the occurrence after a DST change as a move', () => {
    const event = buildImport({
      arrivalAt: parseTime('16:00', '2027-03-27'),
      calendarStartAt: parseTime('19:00', '2027-03-27'),
    });
    const items = [
      buildItem('19:00', '2027-03-28'),
      buildItem('19:00', '2027-03-29'),
    ];

    expect(findChanges(items, [event])).toMatchObject([{ kind: 'removed' }]);
  });

  it('does not report an occurrence with its own import as a move', () => {
    const nextImport = buildImport({
      id: 'next',
      calendarStartAt: parseTime('19:00', '2027-01-12'),
    });

    const changes = findChanges(
      [buildItem('19:00', '2027-01-12')],
      [buildImport(), nextImport],
    );

    expect(changes).toMatchObject([{ kind: 'removed', event: { id: 'work' } }]);
  });

  it.each([
    ['a manual event', buildEvent()],
    ['an active import', runEvent(buildImport())],
    ['an import from another calendar', buildImport({ calendarId: 'office' })],
  ])('ignores %s', (_title, event) => {
    expect(findChanges([], [event])).toEqual([]);
  });
});

describe('applyCalendarMove', () => {
  const ITEMS = [buildItem('20:30')];

  it('keeps the offset between the arrival and the item', () => {
    expect(applyCalendarMove(findChanges(ITEMS)[0], NOW)).toMatchObject({
      startAt: parseTime('16:30'),
      arrivalAt: parseTime('17:30'),
    });
  });

  it('stops reporting the move', () => {
    const event = applyCalendarMove(findChanges(ITEMS)[0], NOW);

    expect(findChanges(ITEMS, [event])).toEqual([]);
  });
});

describe.each([
  ['move', [buildItem('20:30')]],
  ['removal', []],
])('acknowledgeCalendarChange for a %s', (_kind, items) => {
  it('keeps the event planned at its time', () => {
    expect(acknowledgeCalendarChange(findChanges(items)[0], NOW)).toMatchObject(
      { status: 'planned', arrivalAt: parseTime('16:00') },
    );
  });

  it('stops reporting the change', () => {
    const event = acknowledgeCalendarChange(findChanges(items)[0], NOW);

    expect(findChanges(items, [event])).toEqual([]);
  });
});
