import { screen } from '@testing-library/react-native';
import { buildEvent, buildRoutine } from '../../../../dev/fixtures/builders';
import { relaunchApp, renderApp } from '../../../../dev/testing/renderApp';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import { pressButton, typeText } from '../../../../dev/testing/userActions';

async function openRoutines(seed) {
  const app = await renderApp({ routines: [buildRoutine()], ...seed });
  await pressButton('Routines');
  return app;
}

async function selectMenuItem(name) {
  await pressButton(/^Options for /);
  await pressButton(name);
}

async function renameRoutine(name) {
  await selectMenuItem('Rename');
  await typeText('Routine name', name);
  await pressButton('Save routine');
}

function getRoutineNames() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

describe('own routines', () => {
  it('show an empty state on a fresh install', async () => {
    await openRoutines({ routines: [] });

    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });

  it('prefill the Event Editor on Plan', async () => {
    await openRoutines();

    await pressButton('Plan Weekday morning');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Weekday morning',
    );
    expect(screen.getByText('Get ready · 30 min')).toBeOnTheScreen();
  });
});

describe('Rename', () => {
  it('stores the trimmed name', async () => {
    const app = await openRoutines();

    await renameRoutine('  朝の支度 🌅 ');
    await relaunchApp(app);
    await pressButton('Routines');

    expect(getRoutineNames()).toEqual(['朝の支度 🌅']);
  });

  it.each([
    ['a blank name', '  ', 'Give this routine a name'],
    [
      '41 characters',
      'x'.repeat(41),
      'Use 40 characters or fewer (this is 41)',
    ],
  ])('rejects %s', async (_title, name, expectedMessage) => {
    await openRoutines();

    await renameRoutine(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('reports a failed write', async () => {
    const { services } = await openRoutines();
    services.storage.writeGate.setMode('fail');

    await renameRoutine('Early shift');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
  });

  it('keeps the typed name after a failed write', async () => {
    const { services } = await openRoutines();
    services.storage.writeGate.setMode('fail');

    await renameRoutine('Early shift');

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue(
      'Early shift',
    );
  });
});

describe('Duplicate', () => {
  it('adds a copy after the original', async () => {
    await openRoutines();

    await selectMenuItem('Duplicate');

    expect(getRoutineNames()).toEqual([
      'Weekday morning',
      'Weekday morning copy',
    ]);
  });

  it('leaves the original unchanged when the copy is edited', async () => {
    await openRoutines();
    await selectMenuItem('Duplicate');

    await pressButton('Weekday morning copy');
    await pressButton('Remove Shower');
    await pressButton('Save');

    expect(getButton('Weekday morning')).toHaveTextContent(/3 tasks · 30 min/);
  });
});

describe('Delete', () => {
  it('keeps the routine when the confirmation is cancelled', async () => {
    await openRoutines();
    await selectMenuItem('Delete');

    await pressButton('Cancel');

    expect(getRoutineNames()).toEqual(['Weekday morning']);
  });

  it('removes the routine when confirmed', async () => {
    await openRoutines();
    await selectMenuItem('Delete');

    await pressButton('Delete routine');

    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });

  it('unlinks its events and leaves their tasks', async () => {
    const app = await openRoutines({
      events: [buildEvent({ routineId: 'morning' })],
    });
    await selectMenuItem('Delete');

    await pressButton('Delete routine');
    const { store } = await relaunchApp(app);

    expect(store.getState().openEvents).toMatchObject([
      {
        routineId: null,
        tasks: [
          { name: 'Shower' },
          { name: 'Get dressed' },
          { name: 'Pack bag' },
        ],
      },
    ]);
  });
});

describe('premium pack for a free user', () => {
  it('lists at least eight locked routines', async () => {
    await openRoutines();

    expect(
      screen.getAllByRole('button', { name: 'Pro' }).length,
    ).toBeGreaterThanOrEqual(8);
  });

  it("shows a routine's tasks without Plan or Duplicate", async () => {
    await openRoutines({ routines: [] });

    await pressButton('Job interview');

    expect(screen.getByText('Read your notes aloud')).toBeOnTheScreen();
    expect(queryButton(/^(Plan|Duplicate)$/)).not.toBeOnTheScreen();
  });

  it('leads to Paywall', async () => {
    await openRoutines();
    await pressButton('Job interview');

    await pressButton('Unlock with Pro');

    expect(
      screen.getByText('Premium routines come with Pro.'),
    ).toBeOnTheScreen();
  });
});

describe('premium pack for a Pro user', () => {
  it('prefills the Event Editor on Plan', async () => {
    await openRoutines({ routines: [], isPro: true });
    await pressButton('Job interview');

    await pressButton('Plan');

    expect(screen.getByLabelText('Task 1 name')).toHaveDisplayValue(
      'Shower and groom',
    );
  });

  it("duplicates a routine into the user's own", async () => {
    await openRoutines({ routines: [], isPro: true });
    await pressButton('Job interview');

    await pressButton('Duplicate');

    expect(getRoutineNames()).toEqual(['Job interview copy']);
  });
});
