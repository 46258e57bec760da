import { screen } from '@testing-library/react-native';
import { getButton } from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  pressButton,
  reopenApp,
  runAndRender,
  typeText,
} from '../../../../dev/testing/userActions';
import { openCommute, submitDestination } from './commuteActions';

const FAILURE_TITLE = "Couldn't estimate — enter minutes";

async function startPendingLookup() {
  const services = await openCommute(({ deviceGeocoder }) =>
    deviceGeocoder.gate.setMode('hang'),
  );
  await submitDestination();
  return services;
}

function resolvePendingCalls(gate) {
  return runAndRender(() => gate.setMode('succeed'));
}

describe('before a result', () => {
  it('stays idle when a blank destination is submitted', async () => {
    await openCommute();

    await submitDestination('   ');

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('shows that it is locating', async () => {
    await openCommute(({ locator }) => locator.positionGate.setMode('hang'));

    await submitDestination();

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('still shows the lookup after 7999 ms', async () => {
    await startPendingLookup();

    await advanceTime(7999);

    expect(screen.getByText('Looking that up…')).toBeOnTheScreen();
  });
});

describe('8 s timeout', () => {
  it('fails a lookup that hangs', async () => {
    await startPendingLookup();

    await advanceTime(8000);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('covers locating and geocoding together', async () => {
    const { locator } = await openCommute(services => {
      services.locator.positionGate.setMode('hang');
      services.deviceGeocoder.gate.setMode('hang');
    });
    await submitDestination();

    await advanceTime(5000);
    await resolvePendingCalls(locator.positionGate);
    await advanceTime(3000);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it.each([
    [7999, 'Looking that up…'],
    [8000, FAILURE_TITLE],
  ])(
    '%i ms after a 30 s permission dialog shows "%s"',
    async (elapsedMs, expectedText) => {
      const { locator } = await openCommute(services => {
        services.locator.permissionGate.setMode('hang');
        services.deviceGeocoder.gate.setMode('hang');
      });
      await submitDestination();
      await advanceTime(30_000);

      await resolvePendingCalls(locator.permissionGate);
      await advanceTime(elapsedMs);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('late result', () => {
  it('is discarded after the timeout', async () => {
    const { deviceGeocoder } = await startPendingLookup();
    await advanceTime(8000);

    await resolvePendingCalls(deviceGeocoder.gate);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('is discarded after the destination is edited', async () => {
    const { deviceGeocoder } = await startPendingLookup();
    await typeText('Destination', '9 mill lane');

    await resolvePendingCalls(deviceGeocoder.gate);

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it.each(['succeed', 'fail', 'hang'])(
    'leaves a newer result when superseded calls %s',
    async callMode => {
      const { deviceGeocoder } = await startPendingLookup();
      await submitDestination('Oxford');

      await runAndRender(() => deviceGeocoder.gate.setMode(callMode));
      await advanceTime(8000);

      expect(screen.getByText(/to the centre of Oxford/)).toBeOnTheScreen();
    },
  );

  it('does not overwrite typed minutes', async () => {
    const { deviceGeocoder } = await startPendingLookup();
    await typeText('Commute minutes', '25');

    await resolvePendingCalls(deviceGeocoder.gate);

    expect(screen.getByLabelText('Commute minutes')).toHaveDisplayValue('25');
    expect(getButton('Use 25 min')).toBeEnabled();
  });

  it('does not change the draft after Commute has closed', async () => {
    const { deviceGeocoder } = await startPendingLookup();
    await typeText('Commute minutes', '25');
    await pressButton('Use 25 min');

    await resolvePendingCalls(deviceGeocoder.gate);

    expect(getButton('Commute, 25 min')).toBeOnTheScreen();
  });
});

describe('failed lookup', () => {
  it('reports a destination with no match', async () => {
    await openCommute(({ deviceGeocoder }) => {
      deviceGeocoder.result = null;
    });

    await submitDestination('(*[ 🏠');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/^No match for that place/)).toBeOnTheScreen();
  });

  it('reports an origin with no match', async () => {
    await openCommute(({ deviceGeocoder }) => {
      deviceGeocoder.result = null;
    });
    await pressButton('Change');
    await typeText('From', 'zzqq');

    await submitDestination('Oxford');

    expect(
      screen.getByText(/^No match for your starting point/),
    ).toBeOnTheScreen();
  });

  it('reports a position that cannot be read', async () => {
    await openCommute(({ locator }) => locator.positionGate.setMode('fail'));

    await submitDestination();

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('recovers from a geocoder error on "Try again"', async () => {
    const { deviceGeocoder } = await openCommute();
    deviceGeocoder.gate.setMode('fail');
    await submitDestination();
    deviceGeocoder.gate.setMode('succeed');

    await pressButton('Try again');

    expect(getButton('Use 15 min')).toBeEnabled();
  });
});

describe('no location access', () => {
  it.each([
    ['denied', /isn't allowed to use your location/],
    ['unavailable', /^Location is off/],
  ])('gives the reason when access is %s', async (access, expectedText) => {
    await openCommute(({ locator }) => {
      locator.access = access;
    });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the system settings after a denial', async () => {
    const { device } = await openCommute(({ locator }) => {
      locator.access = 'denied';
    });

    await pressButton('Open system settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  it('clears the denial after a grant in the system settings', async () => {
    const services = await openCommute(({ locator }) => {
      locator.access = 'denied';
    });

    services.locator.access = 'granted';
    await reopenApp(services);

    expect(
      screen.queryByText(/isn't allowed to use your location/),
    ).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  function openCommuteOffline() {
    return openCommute(({ connectivityMonitor }) =>
      connectivityMonitor.setOnline(false),
    );
  }

  it('fails for a place in the gazetteer', async () => {
    await openCommuteOffline();

    await submitDestination('Oxford');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('estimates once the connection returns', async () => {
    const { connectivityMonitor } = await openCommuteOffline();

    await runAndRender(() => connectivityMonitor.setOnline(true));
    await submitDestination();

    expect(getButton('Use 15 min')).toBeEnabled();
  });
});
