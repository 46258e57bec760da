import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent, buildShowerHistory } from '../../../dev/fixtures/builders';
import { GYM_EVENT, LARGEST_EVENT } from '../../../dev/fixtures/samples';
import { renderApp } from '../../../dev/testing/renderApp';
import { openNextEventEditor } from '../../../dev/testing/screenNavigation';
import {
  getButton,
  getTaskNames,
  listHostAncestors,
  queryButton,
} from '../../../dev/testing/screenQueries';
import {
  enterMinutes,
  performAccessibilityAction,
  pressButton,
  pressReturn,
  runAndRender,
  typeText,
} from '../../../dev/testing/userActions';
import { AppTextInput } from '../ui';

const ROW_HEIGHT = 56;

async function openEditor(events = [buildEvent()]) {
  const app = await renderApp({ events });
  await openNextEventEditor();
  return app;
}

describe('entering tasks', () => {
  it('inserts a row below on Return', async () => {
    await openEditor();

    await pressReturn('Task 1 name');

    expect(getTaskNames()).toEqual(['Shower', '', 'Get dressed', 'Pack bag']);
  });

  it('focuses the row that Return inserted', async () => {
    await openEditor();

    await pressReturn('Task 1 name');

    const inputs = screen
      .UNSAFE_getAllByType(AppTextInput)
      .filter(input => input.props.autoFocus);
    expect(inputs.map(input => input.props.label)).toEqual(['Task 2 name']);
  });

  it('removes an unnamed row on Return', async () => {
    await openEditor();
    await pressButton('Add task');

    await pressReturn('Task 4 name');

    expect(getTaskNames()).toEqual(['Shower', 'Get dressed', 'Pack bag']);
  });

  it('saves a name that is still being typed', async () => {
    await openEditor();
    await pressButton('Add task');
    await typeText('Task 4 name', 'Feed 猫 🐈');

    await pressButton('Save');

    expect(screen.getByText('Feed 猫 🐈')).toBeOnTheScreen();
  });

  it('shows an error at an unnamed task on Save', async () => {
    await openEditor();
    await typeText('Task 2 name', ' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Name this task');
  });

  it('suggests a recent task with its duration', async () => {
    await renderApp({ events: [GYM_EVENT] });
    await pressButton('New event');

    await pressButton('Add Fill bottle');

    expect(getButton('Fill bottle duration, 3 min')).toBeOnTheScreen();
  });

  it('adds no task after the 30th', async () => {
    await openEditor([LARGEST_EVENT]);

    await pressReturn('Task 30 name');

    expect(getTaskNames()).toHaveLength(30);
    expect(queryButton('Add task')).not.toBeOnTheScreen();
  });
});

describe('reordering', () => {
  function sendTouch(handle, eventName, pageY) {
    return runAndRender(() =>
      fireEvent(handle, eventName, { nativeEvent: { pageY } }),
    );
  }

  /** Lays out the rows, then drags a handle by offsetY without releasing it. */
  async function startDrag(handleName, offsetY) {
    for (const input of screen.getAllByLabelText(/^Task \d+ name$/)) {
      fireEvent(input, 'layout', {
        nativeEvent: { layout: { height: ROW_HEIGHT } },
      });
    }
    const handle = getButton(handleName);
    await sendTouch(handle, 'responderGrant', 0);
    await sendTouch(handle, 'responderMove', offsetY);
    return handle;
  }

  it.each([
    ['Shower', 20, ['Shower', 'Get dressed', 'Pack bag']],
    ['Shower', 40, ['Get dressed', 'Shower', 'Pack bag']],
    ['Shower', 900, ['Get dressed', 'Pack bag', 'Shower']],
    ['Pack bag', -112, ['Pack bag', 'Shower', 'Get dressed']],
  ])(
    'drags %s by %i points to give %j',
    async (taskName, offsetY, expectedNames) => {
      await openEditor();
      const handle = await startDrag(`Reorder ${taskName}`, offsetY);

      await sendTouch(handle, 'responderRelease', offsetY);

      expect(getTaskNames()).toEqual(expectedNames);
    },
  );

  it('keeps the order if the system interrupts a drag', async () => {
    await openEditor();
    const handle = await startDrag('Reorder Shower', 112);

    await sendTouch(handle, 'responderTerminate', 112);

    expect(getTaskNames()).toEqual(['Shower', 'Get dressed', 'Pack bag']);
  });

  it('marks the start of a drag with a haptic', async () => {
    const { services } = await openEditor();

    await startDrag('Reorder Shower', 112);

    expect(services.device.haptics).toEqual(['selection']);
  });

  it('suspends scrolling for the duration of a drag', async () => {
    await openEditor();

    const handle = await startDrag('Reorder Shower', 10);
    const scrollView = listHostAncestors(handle).find(
      ({ type }) => type === 'RCTScrollView',
    );
    expect(scrollView).toHaveProp('scrollEnabled', false);

    await sendTouch(handle, 'responderRelease', 10);
    expect(scrollView).toHaveProp('scrollEnabled', true);
  });

  it('ignores "Move up" on the first task', async () => {
    await openEditor();

    await performAccessibilityAction(getButton('Reorder Shower'), 'moveUp');

    expect(getTaskNames()).toEqual(['Shower', 'Get dressed', 'Pack bag']);
  });
});

describe('after showers of 18, 19 and 20 minutes', () => {
  const pastEvents = buildShowerHistory([18, 19, 20]);

  it('suggests the median without applying it', async () => {
    await openEditor([buildEvent(), ...pastEvents]);

    expect(screen.getByText('Usually takes you 19 min')).toBeOnTheScreen();
    expect(getButton('Shower duration, 15 min')).toBeOnTheScreen();
  });

  it('applies the suggestion in one tap', async () => {
    await openEditor([buildEvent(), ...pastEvents]);

    await pressButton('Use 19');

    expect(getButton('Shower duration, 19 min')).toBeOnTheScreen();
  });

  it('starts a task typed with that name from the median', async () => {
    await openEditor([GYM_EVENT, ...pastEvents]);
    await pressButton('Add task');

    await typeText('Task 4 name', 'shower');

    expect(getButton('shower duration, 19 min')).toBeOnTheScreen();
  });

  it('keeps a duration that was entered before the name', async () => {
    await openEditor([GYM_EVENT, ...pastEvents]);
    await pressButton('Add task');
    await enterMinutes(/^Task 4 duration/, '8');

    await typeText('Task 4 name', 'Shower');

    expect(getButton('Shower duration, 8 min')).toBeOnTheScreen();
  });
});
