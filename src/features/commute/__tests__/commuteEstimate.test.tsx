import { screen } from '@testing-library/react-native';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../dev/testing/userActions';
import { openCommute, submitDestination } from './commuteActions';

const PARIS_ADDRESS = {
  label: 'Rue de Rivoli, Paris',
  lat: 48.8566,
  lng: 2.3522,
};

async function typeAndAwaitSuggestions(label, text) {
  await typeText(label, text);
  await advanceTime(300);
}

describe('estimate for 7.493 km', () => {
  it('shows the minutes of all four modes at once', async () => {
    await openCommute();
    await typeText('Destination', '14 harbour road');

    await pressButton('Estimate');

    expect(screen.root).toHaveTextContent(
      /Walk1 h 57Cycle39 minDrive15 minTransit29 min/,
    );
  });

  it.each([
    ['IE', '7.5 km to 14 Harbour Road, London'],
    ['GB', '4.7 mi to 14 Harbour Road, London'],
    ['US', '4.7 mi to 14 Harbour Road, London'],
  ])('in region %s reads "%s"', async (regionCode, expectedText) => {
    await openCommute(({ device }) => {
      device.regionCode = regionCode;
    });

    await submitDestination();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes mode without a new lookup', async () => {
    const { deviceGeocoder } = await openCommute();
    await submitDestination();

    await pressControl('radio', 'Walk');

    expect(getButton('Use 117 min')).toBeEnabled();
    expect(deviceGeocoder.queries).toEqual(['14 harbour road']);
  });

  it.each([
    ['Drive', 'Use 20 min'],
    ['Cycle', 'Use 39 min'],
  ])('after "+5 min to park", %s offers "%s"', async (modeName, name) => {
    await openCommute();
    await submitDestination();

    await pressControl('checkbox', '+5 min to park');
    await pressControl('radio', modeName);

    expect(getButton(name)).toBeEnabled();
  });

  it('is cleared when the destination is edited', async () => {
    await openCommute();
    await submitDestination();

    await typeText('Destination', '15 harbour road');

    expect(queryButton(/^Use /)).not.toBeOnTheScreen();
  });
});

describe('estimate over 600 minutes', () => {
  async function estimateDriveToParis() {
    await openCommute(({ locator, deviceGeocoder }) => {
      locator.position = { lat: 51.5074, lng: -0.1278 };
      deviceGeocoder.result = PARIS_ADDRESS;
    });
    await submitDestination('Rivoli');
  }

  it('shows the value and why it cannot be used', async () => {
    await estimateDriveToParis();

    expect(screen.getByText('670')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 600 min/);
  });

  it('has no Use button', async () => {
    await estimateDriveToParis();

    expect(queryButton(/^Use /)).not.toBeOnTheScreen();
  });

  it('does not label typed minutes with the unusable match', async () => {
    await estimateDriveToParis();

    await typeText('Commute minutes', '25');
    await pressButton('Use 25 min');

    expect(screen.queryByText('Rue de Rivoli, Paris')).not.toBeOnTheScreen();
  });
});

describe('gazetteer', () => {
  it.each([
    ['SAO PAULO', /^São Paulo, Brazil/],
    ['portland', /^Portland, (OR|Oregon), /],
  ])('suggests a place with its region for "%s"', async (query, name) => {
    await openCommute();

    await typeAndAwaitSuggestions('Destination', query);

    expect(getButton(name)).toBeOnTheScreen();
  });

  it('suggests the place near the current position first', async () => {
    await openCommute(({ locator }) => {
      locator.position = { lat: 43.66, lng: -70.26 };
    });

    await typeAndAwaitSuggestions('Destination', 'portland');

    expect(
      screen.getAllByRole('button', { name: /^Portland/ })[0],
    ).toHaveTextContent(/ME|Maine/);
  });

  it('estimates to the centre of a selected suggestion', async () => {
    await openCommute();
    await typeAndAwaitSuggestions('Destination', 'oxfo');

    await pressButton('Oxford, United Kingdom');

    expect(
      screen.getByText(/km to the centre of Oxford, United Kingdom$/),
    ).toBeOnTheScreen();
  });

  it('resolves a whole name within 100 km', async () => {
    await openCommute();

    await submitDestination('oxford');

    expect(screen.getByText(/to the centre of Oxford/)).toBeOnTheScreen();
  });

  it.each(['12 Hill Street, Richmond, London', 'Manchester'])(
    'delegates "%s" to the device geocoder',
    async query => {
      await openCommute();

      await submitDestination(query);

      expect(
        screen.getByText('7.5 km to 14 Harbour Road, London'),
      ).toBeOnTheScreen();
    },
  );

  it('resolves a farther whole name if the device geocoder finds nothing', async () => {
    await openCommute(({ deviceGeocoder }) => {
      deviceGeocoder.result = null;
    });

    await submitDestination('Manchester');

    expect(
      screen.getByText(/to the centre of Manchester, United Kingdom$/),
    ).toBeOnTheScreen();
  });
});

describe('typed origin', () => {
  it('gives an estimate when location permission is denied', async () => {
    await openCommute(({ locator }) => {
      locator.access = 'denied';
    });

    await typeText('From', '14 harbour road');
    await submitDestination('Oxford');

    expect(
      screen.getByText(
        /km from 14 Harbour Road, London to the centre of Oxford/,
      ),
    ).toBeOnTheScreen();
  });

  it('replaces the current location', async () => {
    await openCommute();
    await pressButton('Change');

    await typeText('From', '14 harbour road');
    await submitDestination();

    expect(getButton('Use 0 min')).toBeEnabled();
  });

  it('is dropped by "Start from current location"', async () => {
    await openCommute();
    await pressButton('Change');
    await typeText('From', '14 harbour road');

    await pressButton('Start from current location');
    await submitDestination();

    expect(getButton('Use 15 min')).toBeEnabled();
  });
});

describe('Use', () => {
  async function applyCycleEstimate() {
    const services = await openCommute();
    await submitDestination();
    await pressControl('radio', 'Cycle');
    await pressButton('Use 39 min');
    return services;
  }

  async function saveAndReadStorage({ storage }) {
    await typeText('Title', 'Work');
    await pressButton('Add Shower');
    await pressButton('Save');
    return [...storage.items.values()].join('\n');
  }

  it('writes the minutes and the matched place into the draft', async () => {
    await applyCycleEstimate();

    expect(getButton('Commute, 39 min')).toBeOnTheScreen();
    expect(screen.getByText('14 Harbour Road, London')).toBeOnTheScreen();
  });

  it('stores the label, mode and minutes', async () => {
    const services = await applyCycleEstimate();

    const storedText = await saveAndReadStorage(services);

    expect(storedText).toContain(
      '"destinationLabel":"14 Harbour Road, London"',
    );
    expect(storedText).toContain('"travelMode":"cycle"');
    expect(storedText).toContain('"commuteMin":39');
  });

  it('stores no coordinate', async () => {
    const services = await applyCycleEstimate();

    const storedText = await saveAndReadStorage(services);

    expect(storedText).not.toMatch(/"lat"|"lng"|\b51\.5|-0\.[01]/);
  });
});
