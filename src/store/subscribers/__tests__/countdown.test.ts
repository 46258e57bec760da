import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchDuringRun,
} from '../../../../dev/testing/launchStore';

describe('the Android countdown', () => {
  it('counts down to the end of the running task', async () => {
    const { services } = await launchDuringRun();

    expect(services.notifier.countdown).toMatchObject({
      title: 'Shower',
      actionTarget: { slotEndAt: parseTime('08:15') },
    });
  });

  it('follows +2 min', async () => {
    const { store, services } = await launchDuringRun();

    store.actions.extendTask({ id: 'task-0', eventId: 'work' });
    await flushPromises();

    expect(services.notifier.countdown.actionTarget.slotEndAt).toBe(
      parseTime('08:17'),
    );
  });

  it('is removed by Stop', async () => {
    const { store, services } = await launchDuringRun();

    store.actions.stopRun('work');
    await flushPromises();

    expect(services.notifier.countdown).toBeNull();
  });
});
