import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../dev/fixtures/builders';
import {
  PAST_EVENTS,
  ROUTINES,
  WORK_SERIES,
} from '../../../../dev/fixtures/samples';
import { relaunchApp } from '../../../../dev/testing/renderApp';
import {
  openNextEventEditor,
  openSettings,
} from '../../../../dev/testing/screenNavigation';
import { getButton } from '../../../../dev/testing/screenQueries';
import { getStoredKeys } from '../../../../dev/testing/storeQueries';
import {
  advanceTime,
  enterMinutes,
  pressButton,
  reopenApp,
  runAndRender,
} from '../../../../dev/testing/userActions';

describe('Pro status', () => {
  it("links a subscriber to the store's subscription management", async () => {
    const { services } = await openSettings({ isPro: true });

    await pressButton('Manage');

    expect(services.billing.managementOpenCount).toBe(1);
  });

  it('changes to the free plan when the subscription expires', async () => {
    const { services } = await openSettings({ isPro: true });

    await runAndRender(() => services.billing.setPro(false));

    expect(screen.getByText(/^Free plan/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  function openWithNotifierState(notifierState) {
    return openSettings({
      configureServices: ({ notifier }) =>
        Object.assign(notifier, notifierState),
    });
  }

  it.each([
    ['undetermined', /Not set up/],
    ['granted', /Allowed/],
    ['denied', /Off/],
  ])(
    'show the permission status %s',
    async (permissionStatus, expectedText) => {
      await openWithNotifierState({ permissionStatus });

      expect(getButton('Notifications')).toHaveTextContent(expectedText);
    },
  );

  it('request an undetermined permission on a press', async () => {
    await openSettings();

    await pressButton('Notifications');

    expect(getButton('Notifications')).toHaveTextContent(/Allowed/);
  });

  it.each([
    ['Notifications', 'notifications'],
    ['Alarms', 'exactAlarms'],
  ])('link %s to its system setting', async (name, expectedSetting) => {
    const { services } = await openWithNotifierState({
      permissionStatus: 'denied',
      hasExactAlarms: false,
    });

    await pressButton(name);

    expect(services.notifier.openedSettings).toEqual([expectedSetting]);
  });

  it('show a grant on return from the system settings', async () => {
    const { services } = await openWithNotifierState({
      permissionStatus: 'denied',
    });

    services.notifier.permissionStatus = 'granted';
    await reopenApp(services);

    expect(getButton('Notifications')).toHaveTextContent(/Allowed/);
  });

  it('deliver a test reminder although the app is reopened first', async () => {
    const { services } = await openSettings();

    await pressButton('Send a test reminder');
    await reopenApp(services);
    await advanceTime(6000);

    expect(services.notifier.deliveredNotifications).toMatchObject([
      { title: 'Test reminder' },
    ]);
  });

  it('explain that a test reminder needs permission', async () => {
    await openWithNotifierState({ grantsPermission: false });

    await pressButton('Send a test reminder');

    expect(screen.getByText('Turn notifications on first.')).toBeOnTheScreen();
  });

  it('report a test reminder that the notifier rejects', async () => {
    const { services } = await openSettings();
    services.notifier.gate.setMode('fail');

    await pressButton('Send a test reminder');

    expect(screen.getByText(/^Couldn't send the test/)).toBeOnTheScreen();
  });
});

describe('default buffer', () => {
  it('applies to a new draft after a relaunch', async () => {
    const app = await openSettings();

    await enterMinutes('Default buffer, 10 min', '0');
    await relaunchApp(app);
    await pressButton('New event');

    expect(getButton(/^Buffer, /)).toHaveTextContent('0 min');
  });

  it('leaves existing events unchanged', async () => {
    await openSettings({ events: [buildEvent()] });

    await enterMinutes('Default buffer, 10 min', '25');
    await pressButton('Back');
    await openNextEventEditor();

    expect(getButton(/^Buffer, /)).toHaveTextContent('10 min');
  });
});

describe('legal documents', () => {
  it.each([
    [
      'Privacy and credits',
      /address you type goes to your phone's own geocoder/,
    ],
    ['Privacy and credits', /GeoNames/],
    ['Terms', /renews automatically/],
  ])('%s contains %s', async (name, expectedText) => {
    await openSettings();

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  async function openDeleteConfirmation() {
    const app = await openSettings({
      events: [WORK_SERIES, ...PAST_EVENTS],
      routines: ROUTINES,
      settings: { defaultBufferMin: 25 },
      calendarItems: [],
    });
    await pressButton('Delete all data');
    return app;
  }

  it('says that the subscription continues', async () => {
    await openDeleteConfirmation();

    expect(screen.getByText(/subscription continues/)).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const { services } = await openDeleteConfirmation();

    await pressButton('Cancel');

    expect(services.storage.items.size).toBe(7);
  });

  it('returns to the empty Home', async () => {
    await openDeleteConfirmation();

    await pressButton('Delete everything');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  it('leaves only the entitlement in storage', async () => {
    const { services } = await openDeleteConfirmation();

    await pressButton('Delete everything');

    expect(getStoredKeys(services)).toEqual(['entitlement']);
  });

  it('reports a failed removal instead of success', async () => {
    const { services } = await openDeleteConfirmation();
    services.storage.writeGate.setMode('fail');

    await pressButton('Delete everything');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.queryByText('All data deleted')).not.toBeOnTheScreen();
  });
});
