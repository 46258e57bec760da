import { buildDraft } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import {
  flushPromises,
  launchStore,
} from '../../../../dev/testing/launchStore';
import { getPendingTimesById } from '../../../../dev/testing/storeQueries';

async function saveAndRefusePermission() {
  const app = await launchStore();
  app.services.notifier.grantsPermission = false;
  await app.store.actions.saveEvent(buildDraft());
  await flushPromises();
  return app;
}

describe('notification permission', () => {
  it('is not requested at launch', async () => {
    const { services } = await launchStore();

    expect(services.notifier.permissionStatus).toBe('undetermined');
  });

  it('is requested at the first Save', async () => {
    const { store } = await saveAndRefusePermission();

    expect(store.getState().notificationAccess.permissionStatus).toBe('denied');
  });

  it('is not requested again after a refusal', async () => {
    const { store, services } = await saveAndRefusePermission();
    const requestPermission = jest.spyOn(
      services.notifier,
      'requestPermission',
    );

    await store.actions.saveEvent(buildDraft());
    await flushPromises();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('does not block Save while its dialog is open', async () => {
    const { store, services } = await launchStore();
    services.notifier.permissionGate.setMode('hang');

    expect(await store.actions.saveEvent(buildDraft())).toBe('saved');
  });

  it('schedules everything when it is granted later in system settings', async () => {
    const { services } = await saveAndRefusePermission();

    services.notifier.permissionStatus = 'granted';
    services.device.reopenApp();
    await flushPromises();

    expect(getPendingTimesById(services)).toEqual({
      'work:reminder': '07:55',
      'work:start': '08:00',
      'work:leave': '08:40',
    });
  });
});

describe('sendTestReminder', () => {
  it('delivers a reminder after 5 seconds, although the user locks the phone', async () => {
    const { store, services } = await launchStore();
    await store.actions.sendTestReminder();

    services.device.setForeground(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(services.notifier.deliveredNotifications).toMatchObject([
      { title: 'Test reminder', fireAt: parseTime('07:18:05') },
    ]);
  });

  it('resolves to "denied" after a refusal', async () => {
    const { store } = await saveAndRefusePermission();

    expect(await store.actions.sendTestReminder()).toBe('denied');
  });

  it('resolves to "failed" if the notifier fails', async () => {
    const { store, services } = await launchStore();
    services.notifier.gate.setMode('fail');

    expect(await store.actions.sendTestReminder()).toBe('failed');
  });
});
