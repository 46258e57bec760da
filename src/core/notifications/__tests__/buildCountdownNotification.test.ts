import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { BASE_TIME_LOCALE, parseTime } from '../../../../dev/fixtures/time';
import { buildCountdownNotification } from '../buildCountdownNotification';

describe('buildCountdownNotification', () => {
  it('counts down the running task until the event expires', () => {
    expect(
      buildCountdownNotification(runEvent(buildEvent()), BASE_TIME_LOCALE),
    ).toEqual({
      eventId: 'work',
      title: 'Shower',
      body: 'Next: Get dressed, 10 min. Leave by 08:40.',
      actionTarget: { taskId: 'task-0', slotEndAt: parseTime('08:15') },
      expiresAt: parseTime('10:00'),
    });
  });

  it('identifies the last task in the body', () => {
    const event = runEvent(buildEvent(), [15, 10]);

    expect(buildCountdownNotification(event, BASE_TIME_LOCALE).body).toBe(
      'This is the last task. Leave by 08:40.',
    );
  });
});
