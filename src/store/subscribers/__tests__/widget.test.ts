import { buildDraft, buildEvent } from '../../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
} from '../../../../dev/testing/launchStore';
import { readStoredRecord } from '../../../../dev/testing/storeQueries';

function getWidgetTitles({ widgetWriter }) {
  return widgetWriter.content.entries.map(entry => entry.title);
}

describe('the widget', () => {
  it('receives a saved event', async () => {
    const { store, services } = await launchStore();

    await store.actions.saveEvent(buildDraft());
    await flushPromises();

    expect(services.widgetWriter.content.entries).toEqual([
      {
        eventId: 'work',
        title: 'Work',
        startAt: parseTime('08:00'),
        leaveAt: parseTime('08:40'),
        arrivalAt: parseTime('09:00'),
      },
    ]);
  });

  it('lists the planned events by start at launch', async () => {
    const { services } = await launchStore({
      events: [GYM_EVENT, buildEvent()],
    });

    expect(getWidgetTitles(services)).toEqual(['Work', 'Gym']);
  });

  it.each(['deleteEvent', 'startRun'])(
    'drops the nearest event after %s',
    async actionName => {
      const { store, services } = await launchStore({
        events: [buildEvent(), GYM_EVENT],
      });

      store.actions[actionName]('work');
      await flushPromises();

      expect(getWidgetTitles(services)).toEqual(['Gym']);
    },
  );

  it('has its first entry stored as widgetEventId', async () => {
    const { store, services } = await launchStore({
      events: [buildEvent(), GYM_EVENT],
    });

    store.actions.deleteEvent('work');
    await flushPromises();

    expect(readStoredRecord(services, 'settings').widgetEventId).toBe('gym');
  });

  it('is redrawn when the 12/24-hour setting changes', async () => {
    const { services } = await launchStore({ events: [buildEvent()] });
    const writeContent = jest.spyOn(services.widgetWriter, 'writeContent');

    services.device.is24HourClock = false;
    services.device.reopenApp();
    await flushPromises();

    expect(writeContent).toHaveBeenCalledTimes(1);
  });
});
