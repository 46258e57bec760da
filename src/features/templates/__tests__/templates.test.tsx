import { screen } from '@testing-library/react-native';
import { buildShowerHistory } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import { pressButton } from '../../../../dev/testing/userActions';

async function openTemplates(seed) {
  const app = await renderApp(seed);
  await pressButton('Use a template');
  return app;
}

describe('selecting a template', () => {
  it.each([
    ['Work', '09:00', '45 min', '10 min'],
    ['Gym', '08:18', '15 min', '5 min'],
    ['School run', '08:30', '45 min', '10 min'],
    ['Date night', '08:18', '35 min', '5 min'],
    ['Airport', '10:00', '1 h', '30 min'],
  ])(
    'at 07:18 prefills %s with arrival %s, tasks of %s and a buffer of %s',
    async (title, arrivalText, tasksText, bufferText) => {
      await openTemplates({ isPro: true, settings: { defaultBufferMin: 20 } });

      await pressButton(title);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
      expect(getButton(/^Arrival time, /)).toHaveTextContent(arrivalText);
      expect(screen.getByText(`Get ready · ${tasksText}`)).toBeOnTheScreen();
      expect(getButton(/^Buffer, /)).toHaveTextContent(bufferText);
    },
  );

  it('at 23:30 plans Gym for 00:30 tomorrow', async () => {
    await openTemplates({ now: parseTime('23:30') });

    await pressButton('Gym');

    expect(getButton(/^Date, /)).toHaveTextContent('Tomorrow');
    expect(getButton(/^Arrival time, /)).toHaveTextContent('00:30');
  });

  it('prefills the commute from the latest event with the same title', async () => {
    await renderApp({ events: buildShowerHistory([15]) });
    await pressButton('Templates');

    await pressButton('Work');

    expect(getButton(/^Commute, /)).toHaveTextContent('20 min');
  });

  it('restores the tasks that an earlier draft removed', async () => {
    await openTemplates();
    await pressButton('Work');
    await pressButton('Remove Shower');
    await pressButton('Back');
    await pressButton('Discard');

    await pressButton('Work');

    expect(screen.getByText('Get ready · 45 min')).toBeOnTheScreen();
  });
});

describe('fresh install', () => {
  it.each([
    ['Work', '07:45'],
    ['Gym', '07:38'],
    ['School run', '07:15'],
  ])('saves %s in 4 taps, with a start at %s', async (title, startText) => {
    const { store } = await renderApp();

    await pressButton('Use a template');
    await pressButton(title);
    await pressButton('Save');
    await pressButton('20 min');

    expect(store.getState().openEvents).toMatchObject([
      {
        title,
        source: 'template',
        status: 'planned',
        startAt: parseTime(startText),
      },
    ]);
  });

  it("shows arrival times in the phone's 12-hour format", async () => {
    await openTemplates({
      configureServices: ({ device }) => {
        device.is24HourClock = false;
      },
    });

    expect(getButton('School run')).toHaveTextContent(/8:30\sam/i);
  });
});

describe('premium templates', () => {
  it('are the only ones with a lock for a free user', async () => {
    await openTemplates();

    const lockedCards = screen.getAllByRole('button', { name: 'Pro' });

    expect(lockedCards).toHaveLength(2);
    expect(lockedCards[0]).toHaveTextContent(/^Date night/);
    expect(lockedCards[1]).toHaveTextContent(/^Airport/);
  });

  it('have no lock for a Pro user', async () => {
    await openTemplates({ isPro: true });

    expect(queryButton('Pro')).not.toBeOnTheScreen();
  });

  it.each(['Date night', 'Airport'])(
    'lead a free user from %s to Paywall',
    async title => {
      await openTemplates();

      await pressButton(title);

      expect(
        screen.getByText('This template comes with Pro.'),
      ).toBeOnTheScreen();
    },
  );

  it('stay locked after Paywall is closed', async () => {
    await openTemplates();
    await pressButton('Airport');

    await pressButton('Close');

    expect(getButton('Airport')).toHaveTextContent(/Pro/);
  });

  it('open after a purchase', async () => {
    await openTemplates();
    await pressButton('Airport');
    await pressButton('Subscribe');
    await pressButton('Continue');

    await pressButton('Airport');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Airport');
  });
});
