import { BASE_TIME_ZONE, parseTime } from '../../../dev/fixtures/time';
import { createDraftFromTemplate } from '../../core/drafts/createEventDraft';
import { resolveDraftArrival } from '../../core/drafts/eventDraft';
import { getTotalDurationMin } from '../../core/events/schedule';
import { TEMPLATES } from '../templates';

function createDraft(title, now) {
  const template = TEMPLATES.find(entry => entry.title === title);
  return createDraftFromTemplate(template, template.routine.tasks, {
    now,
    timeZone: BASE_TIME_ZONE,
    defaultBufferMin: 20,
  });
}

function getArrivalAt(title, now) {
  return resolveDraftArrival(createDraft(title, now), now, BASE_TIME_ZONE)
    .arrivalAt;
}

describe('TEMPLATES', () => {
  it('lists three free templates, then two premium ones', () => {
    expect(TEMPLATES.map(({ title, isPremium }) => [title, isPremium])).toEqual(
      [
        ['Work', false],
        ['Gym', false],
        ['School run', false],
        ['Date night', true],
        ['Airport', true],
      ],
    );
  });

  describe.each([
    ['Work', '09:00', 45, 10],
    ['Gym', '07:10', 15, 5],
    ['School run', '08:30', 45, 10],
    ['Date night', '07:10', 35, 5],
    ['Airport', '10:00', 60, 30],
  ])('%s, opened at 06:10:30', (title, arrivalTime, totalMin, bufferMin) => {
    const now = parseTime('06:10:30');

    it(`arrives at ${arrivalTime}`, () => {
      expect(getArrivalAt(title, now)).toBe(parseTime(arrivalTime));
    });

    it(`has ${totalMin} minutes of tasks`, () => {
      expect(getTotalDurationMin(createDraft(title, now).tasks)).toBe(totalMin);
    });

    it(`has a buffer of ${bufferMin} minutes`, () => {
      expect(createDraft(title, now).bufferMin).toBe(bufferMin);
    });
  });

  it.each([
    ['08:05:00', '2027-01-11'],
    ['08:05:01', '2027-01-12'],
    ['23:30:00', '2027-01-12'],
  ])(
    'leaves time for the tasks and buffer: Work opened at %s arrives on %s',
    (nowText, expectedDate) => {
      expect(getArrivalAt('Work', parseTime(nowText))).toBe(
        parseTime('09:00', expectedDate),
      );
    },
  );
});
