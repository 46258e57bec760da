import { buildDraft, buildEvent } from '../../../../dev/fixtures/builders';
import { WORK_SERIES } from '../../../../dev/fixtures/samples';
import { createSeededServices } from '../../../../dev/fixtures/seedServices';
import { parseTime } from '../../../../dev/fixtures/time';
import { launchProcess } from '../../../../dev/testing/launchProcess';
import {
  flushPromises,
  launchStore,
} from '../../../../dev/testing/launchStore';
import { getPendingTimesById } from '../../../../dev/testing/storeQueries';

async function saveWithGateMode(serviceName, mode) {
  const app = await launchStore();
  app.services[serviceName].gate.setMode(mode);
  await app.store.actions.saveEvent(buildDraft());
  await flushPromises();
  return app;
}

describe.each(['fail', 'hang'])('while calls %s', mode => {
  it.each(['notifier', 'widgetWriter'])(
    'the %s does not block a save',
    async serviceName => {
      const { store } = await saveWithGateMode(serviceName, mode);

      expect(
        await store.actions.saveEvent(buildDraft({ commuteMin: 30 })),
      ).toBe('saved');
    },
  );

  it('the notifier does not block the widget', async () => {
    const { services } = await saveWithGateMode('notifier', mode);

    expect(services.widgetWriter.content.entries).toHaveLength(1);
  });

  it('the widget does not block the notifier', async () => {
    const { services } = await saveWithGateMode('widgetWriter', mode);

    expect(services.notifier.getPendingNotifications()).toHaveLength(3);
  });
});

describe.each([
  [
    'at the next minute',
    ({ clock }) => clock.setCurrentTime(parseTime('07:19')),
  ],
  ['when the user leaves the app', ({ device }) => device.setForeground(false)],
])('%s', (_title, triggerRetry) => {
  it('failed notifier calls are retried', async () => {
    const { services } = await saveWithGateMode('notifier', 'fail');
    services.notifier.gate.setMode('succeed');

    triggerRetry(services);
    await flushPromises();

    expect(services.notifier.getPendingNotifications()).toHaveLength(3);
  });

  it('a failed widget write is retried', async () => {
    const { services } = await saveWithGateMode('widgetWriter', 'fail');
    services.widgetWriter.gate.setMode('succeed');

    triggerRetry(services);
    await flushPromises();

    expect(services.widgetWriter.content.entries).toHaveLength(1);
  });
});

describe('rapid edits while the notifier is slow', () => {
  it('leave exactly the final plan pending', async () => {
    const { store, services } = await saveWithGateMode('notifier', 'hang');
    await store.actions.saveEvent(buildDraft({ commuteMin: 25 }));
    await store.actions.saveEvent(
      buildDraft({ commuteMin: 30, reminderLeadMin: 0 }),
    );

    services.notifier.gate.setMode('succeed');
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({
      'work:reminder': '07:50',
      'work:leave': '08:30',
    });
  });
});

describe('one rejected notification', () => {
  it('does not prevent the others', async () => {
    const { services } = await launchStore({
      events: [buildEvent()],
      configureServices: ({ notifier }) =>
        jest
          .spyOn(notifier, 'schedule')
          .mockRejectedValueOnce(new Error('Invalid trigger')),
    });

    expect(getPendingTimesById(services)).toMatchObject({
      'work:start': '08:00',
      'work:leave': '08:40',
    });
  });
});

describe('a kill while the notifications of a series move to the next occurrence', () => {
  it('leaves all 30 notifications of the next two weeks pending', async () => {
    const services = createSeededServices({ events: [WORK_SERIES] });
    const { isAlive } = await launchProcess(
      services,
      ({ args }) => args[0] === 'work-1:reminder',
    );

    services.clock.setCurrentTime(parseTime('09:00'));
    await flushPromises();

    const fireTimes = services.notifier
      .getPendingNotifications()
      .map(({ fireAt }) => fireAt);
    expect(isAlive()).toBe(false);
    expect(new Set(fireTimes).size).toBe(30);
  });
});
