import { screen } from '@testing-library/react-native';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import { getButton } from '../../../../dev/testing/screenQueries';
import {
  enterArrivalTime,
  pressButton,
} from '../../../../dev/testing/userActions';

it("moves a template to today when a late user sets the template's own time", async () => {
  await renderApp({ now: parseTime('08:10') });
  await pressButton('Use a template');
  await pressButton('Work');

  await enterArrivalTime('9');

  expect(getButton('Date, Today')).toBeOnTheScreen();
});

it('explains an arrival time that falls in a DST gap', async () => {
  await renderApp({ now: parseTime('20:00', '2027-03-27') });
  await pressButton('New event');

  await enterArrivalTime('01:30');

  expect(
    screen.getByText('The clocks go forward, so this becomes 02:30'),
  ).toBeOnTheScreen();
});
