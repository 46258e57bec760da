import { screen } from '@testing-library/react-native';
import {
  buildRoutine,
  buildShowerHistory,
} from '../../../../dev/fixtures/builders';
import { LARGEST_EVENT } from '../../../../dev/fixtures/samples';
import { relaunchApp, renderApp } from '../../../../dev/testing/renderApp';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import {
  enterMinutes,
  performAccessibilityAction,
  pressButton,
  typeText,
} from '../../../../dev/testing/userActions';

async function openNewRoutine() {
  const app = await renderApp();
  await pressButton('Routines');
  await pressButton('New routine');
  return app;
}

async function openSavedRoutine(seed) {
  const app = await renderApp({ routines: [buildRoutine()], ...seed });
  await pressButton('Routines');
  await pressButton('Weekday morning');
  return app;
}

describe('new routine', () => {
  it('is listed after Save', async () => {
    await openNewRoutine();
    await typeText('Routine name', 'Swim club');
    await pressButton('Add task');
    await typeText('Task 1 name', 'Find goggles');
    await enterMinutes(/^Find goggles duration/, '7');
    await pressButton('Add Shower');

    await pressButton('Save');

    expect(getButton('Swim club')).toHaveTextContent(/2 tasks · 22 min/);
  });

  it('shows an error at each missing field', async () => {
    await openNewRoutine();

    await pressButton('Save');

    expect(screen.getByText('Give this routine a name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one task')).toBeOnTheScreen();
  });

  it('asks before discarding input', async () => {
    await openNewRoutine();
    await typeText('Routine name', 'Swim club');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('saved routine', () => {
  it('stores reordered tasks', async () => {
    const app = await openSavedRoutine();
    const handle = getButton('Reorder Shower');

    await performAccessibilityAction(handle, 'moveDown');
    await pressButton('Save');
    const { store } = await relaunchApp(app);

    expect(store.getState().routines[0].tasks).toMatchObject([
      { order: 0, name: 'Get dressed' },
      { order: 1, name: 'Shower' },
      { order: 2, name: 'Pack bag' },
    ]);
  });

  it('rejects a task with no name', async () => {
    await openSavedRoutine();
    await typeText('Task 1 name', ' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name this task');
  });

  it('offers no 31st task', async () => {
    await openSavedRoutine({
      routines: [buildRoutine({ tasks: LARGEST_EVENT.tasks })],
    });

    expect(screen.getByText('30 tasks is the limit')).toBeOnTheScreen();
    expect(queryButton('Add task')).not.toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { services } = await openSavedRoutine();
    await typeText('Task 1 name', 'Bath');
    services.storage.writeGate.setMode('fail');

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  it('keeps the draft after a failed write', async () => {
    const { services } = await openSavedRoutine();
    await typeText('Task 1 name', 'Bath');
    services.storage.writeGate.setMode('fail');

    await pressButton('Save');

    expect(screen.getByLabelText('Task 1 name')).toHaveDisplayValue('Bath');
  });
});

describe('learned duration of a 15-minute task', () => {
  const events = buildShowerHistory([18, 19, 20]);

  it('is applied in one tap', async () => {
    await openSavedRoutine({ events });

    await pressButton(/^Use 19/);
    await pressButton('Save');

    expect(screen.getByText('3 tasks · 34 min')).toBeOnTheScreen();
  });

  it.each([[[19, 20]], [[16, 16, 16]]])(
    'is not offered after runs of %j minutes',
    async durationsMin => {
      await openSavedRoutine({ events: buildShowerHistory(durationsMin) });

      expect(screen.queryByText(/^Usually takes you/)).not.toBeOnTheScreen();
    },
  );
});
