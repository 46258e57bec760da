import { fireEvent } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { getButton, queryButton } from '../../../dev/testing/screenQueries';
import {
  advanceTime,
  pressButton,
  runAndRender,
} from '../../../dev/testing/userActions';

function tapAtFixedPosition(name) {
  const button = getButton(name);
  return runAndRender(() =>
    fireEvent.press(button, {
      timeStamp: Date.now(),
      nativeEvent: { pageX: 350, pageY: 380 },
    }),
  );
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Use a template');
  await pressButton('Work');
  await advanceTime(1000);
});

it('ignores a second tap on the row that moved under the finger', async () => {
  await tapAtFixedPosition('Remove Shower');
  await advanceTime(190);

  await tapAtFixedPosition('Remove Get dressed');

  expect(queryButton('Remove Get dressed')).toBeOnTheScreen();
});

it('accepts a tap at the same position after 300 ms', async () => {
  await tapAtFixedPosition('Remove Shower');
  await advanceTime(300);

  await tapAtFixedPosition('Remove Get dressed');

  expect(queryButton('Remove Get dressed')).not.toBeOnTheScreen();
});

it('goes back two screens on two quick taps', async () => {
  await tapAtFixedPosition('Back');

  await tapAtFixedPosition('Back');

  expect(queryButton('Use a template')).toBeOnTheScreen();
});
