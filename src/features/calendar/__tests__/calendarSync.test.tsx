import { fireEvent, screen } from '@testing-library/react-native';
import { buildCalendarItem } from '../../../../dev/fixtures/builders';
import { openSettings } from '../../../../dev/testing/screenNavigation';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import {
  pressButton,
  pressControl,
  reopenApp,
  runAndRender,
} from '../../../../dev/testing/userActions';

describe('calendar sync in Settings', () => {
  // The role query and toBeChecked do not support AndroidSwitch, whose prop is "on".
  function isSyncEnabled() {
    const { props } = screen.getByLabelText('Calendar sync');
    return props.value ?? props.on;
  }

  function setSyncEnabled(isEnabled) {
    const syncSwitch = screen.getByLabelText('Calendar sync');
    return runAndRender(() => fireEvent(syncSwitch, 'valueChange', isEnabled));
  }

  async function denyPermission() {
    const { services } = await openSettings({ isPro: true });
    services.calendarReader.grantsPermission = false;
    await setSyncEnabled(true);
    return services;
  }

  it('leads a free user to Paywall', async () => {
    await openSettings();

    await setSyncEnabled(true);

    expect(screen.getByText('Calendar sync comes with Pro.')).toBeOnTheScreen();
  });

  it('offers the items of the chosen calendar', async () => {
    const { services } = await openSettings({ isPro: true });
    services.calendarReader.itemsByCalendarId.family = [buildCalendarItem()];

    await setSyncEnabled(true);
    await pressButton('Calendar');
    await pressControl('radio', 'Family');
    await pressButton('Back');
    await pressButton('Import from calendar');

    expect(getButton('Dentist')).toBeEnabled();
  });

  it("removes Home's import button when turned off", async () => {
    await openSettings({ calendarItems: [] });

    await setSyncEnabled(false);
    await pressButton('Back');

    expect(queryButton(/^Import from/)).not.toBeOnTheScreen();
  });

  it('turns off when Pro lapses', async () => {
    const { services } = await openSettings({ calendarItems: [] });

    await runAndRender(() => services.billing.setPro(false));

    expect(isSyncEnabled()).toBe(false);
  });

  it('stays off with a message when permission is denied', async () => {
    await denyPermission();

    expect(isSyncEnabled()).toBe(false);
    expect(screen.getByText(/^Calendar access is off/)).toBeOnTheScreen();
  });

  it('clears the denial after a grant in the system settings', async () => {
    const services = await denyPermission();
    services.calendarReader.grantsPermission = true;
    await reopenApp(services);

    expect(screen.queryByText(/^Calendar access is off/)).not.toBeOnTheScreen();
  });

  it('lists the calendars although reading the items fails', async () => {
    await openSettings({
      calendarItems: [],
      configureServices: ({ calendarReader }) =>
        calendarReader.gate.setMode('fail'),
    });

    await pressButton('Calendar');

    expect(screen.queryAllByRole('radio')).toHaveLength(2);
  });
});
