import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  formatRunMargin,
  formatRunResult,
  getProjectedArrivalAt,
  projectRun,
} from '../projection';
import { startEvent } from '../transitions';

describe('projectRun', () => {
  it.each([
    ['08:00:00', '10 min to spare'],
    ['08:07:00', '3 min to spare'],
    ['08:07:29', '3 min to spare'],
    ['08:07:31', '2 min to spare'],
    ['08:10:00', 'Right on time'],
    ['08:10:01', '1 min late'],
    ['08:12:00', '2 min late'],
  ])('projects a start at %s as "%s"', (nowText, expected) => {
    const now = parseTime(nowText);

    expect(
      formatRunMargin(projectRun(startEvent(buildEvent(), now), now)),
    ).toBe(expected);
  });

  it('adds the pending tasks to the current time during an overrun', () => {
    expect(projectRun(runEvent(buildEvent()), parseTime('08:28'))).toEqual({
      readyAt: parseTime('08:43'),
      bufferRemainingMin: 0,
      latenessMin: 3,
    });
  });

  it.each([
    [19, 'Ready with 6 min to spare'],
    [25, 'Ready right on time'],
    [27, 'Ready 2 min late'],
  ])(
    'reports a done run with a %d-minute shower as "%s"',
    (showerMin, expected) => {
      const event = runEvent(buildEvent(), [showerMin, 10, 5]);

      expect(formatRunResult(projectRun(event, parseTime('12:00')))).toBe(
        expected,
      );
    },
  );
});

describe('getProjectedArrivalAt', () => {
  it.each([
    ['08:30:00', '09:00'],
    ['08:40:00', '09:00'],
    ['08:44:10', '09:05'],
  ])('projects a done run at %s to arrive at %s', (nowText, expectedTime) => {
    const event = runEvent(buildEvent(), [15, 10, 5]);

    expect(getProjectedArrivalAt(event, parseTime(nowText))).toBe(
      parseTime(expectedTime),
    );
  });

  it('includes the lateness of an active run', () => {
    const now = parseTime('08:16');

    expect(getProjectedArrivalAt(startEvent(buildEvent(), now), now)).toBe(
      parseTime('09:06'),
    );
  });
});
