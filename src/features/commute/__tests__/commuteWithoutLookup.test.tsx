import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { GYM_EVENT } from '../../../../dev/fixtures/samples';
import { parseTime } from '../../../../dev/fixtures/time';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  openBlankEditor,
  openNextEventEditor,
} from '../../../../dev/testing/screenNavigation';
import { getButton, queryButton } from '../../../../dev/testing/screenQueries';
import {
  advanceTime,
  enterMinutes,
  pressButton,
  setClockTime,
  typeText,
} from '../../../../dev/testing/userActions';
import { faBicycle } from '../../../components/ui/icons';
import gazetteer from '../../../data/gazetteer/gazetteer.json';
import { navigateToCommute, openCommute } from './commuteActions';

// The parsed gazetteer is cached per test file, so no other test here may load it.
describe('gazetteer', () => {
  it('is first parsed when Commute opens', async () => {
    const parseSpy = jest.spyOn(JSON, 'parse');
    const countParses = () =>
      parseSpy.mock.calls.filter(([text]) => text === gazetteer.regionsJson)
        .length;
    await openBlankEditor();
    await advanceTime(1000);
    const countInEditor = countParses();

    await pressButton('Estimate commute');
    await advanceTime(1000);

    expect([countInEditor, countParses()]).toEqual([0, 1]);
    parseSpy.mockRestore();
  });
});

describe('typed minutes', () => {
  it.each([
    ['0', 'Use 0 min'],
    ['1h30', 'Use 90 min'],
    ['600', 'Use 600 min'],
  ])('"%s" offers "%s"', async (text, name) => {
    await openCommute();

    await typeText('Commute minutes', text);

    expect(getButton(name)).toBeEnabled();
  });

  it.each([
    ['601', 'Enter between 0 minutes and 10 hours'],
    ['-5', 'Try 15 or 1h 30'],
  ])('"%s" is rejected with "%s"', async (text, expectedMessage) => {
    await openCommute();

    await typeText('Commute minutes', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(queryButton(/^Use /)).not.toBeOnTheScreen();
  });

  it('take the typed destination into the draft', async () => {
    await openCommute();
    await typeText('Destination', "Gran's house");
    await typeText('Commute minutes', '25');

    await pressButton('Use 25 min');

    expect(screen.getByText("Gran's house")).toBeOnTheScreen();
  });

  it('leave the draft unchanged on Back', async () => {
    await renderApp({ events: [GYM_EVENT] });
    await openNextEventEditor();
    await typeText('Title', 'Spin class');
    await pressButton('Estimate commute');
    await typeText('Commute minutes', '25');

    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spin class');
    expect(getButton('Commute, 15 min')).toBeOnTheScreen();
  });

  it("stay when another event's start time passes", async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await navigateToCommute();
    await typeText('Commute minutes', '25');

    await setClockTime(services, parseTime('08:00'));

    expect(screen.getByText('Time to start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Commute minutes')).toHaveDisplayValue('25');
  });
});

describe('recent destinations', () => {
  const officeEvents = [
    buildEvent({ destinationLabel: 'Office', commuteMin: 20 }),
    buildEvent({
      id: 'review',
      title: 'Review',
      arrivalAt: parseTime('10:00'),
      destinationLabel: 'Office',
      commuteMin: 25,
    }),
  ];

  it('fill the draft with the saved minutes while offline', async () => {
    const { services } = await renderApp({ events: [GYM_EVENT] });
    services.connectivityMonitor.setOnline(false);
    await navigateToCommute();

    await pressButton('Riverside Leisure Centre');

    expect(getButton('Commute, 15 min')).toBeOnTheScreen();
  });

  it('list a shared destination once, with the minutes of the newer event', async () => {
    await renderApp({ events: officeEvents });

    await navigateToCommute();

    expect(getButton('Office')).toHaveTextContent(/25 min/);
  });

  it('offer the minutes last saved in an edit of the older event', async () => {
    await renderApp({ events: officeEvents });
    await openNextEventEditor();
    await enterMinutes('Commute, 20 min', '35');
    await pressButton('Save');
    await pressButton('Back');

    await navigateToCommute();

    expect(getButton('Office')).toHaveTextContent(/35 min/);
  });
});

describe('saved destination and mode', () => {
  function isIconOnFocusedScreen(icon) {
    return screen
      .UNSAFE_queryAllByProps({ icon })
      .some(element => !isHiddenFromAccessibility(element));
  }

  it('prefill Commute', async () => {
    await renderApp({ events: [GYM_EVENT] });
    await openNextEventEditor();

    await pressButton('Estimate commute');

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue(
      'Riverside Leisure Centre',
    );
    expect(screen.getByRole('radio', { name: 'Cycle' })).toBeChecked();
  });

  it('show on the Timeline', async () => {
    await renderApp({ events: [GYM_EVENT] });

    await pressButton(/^Next start/);

    expect(screen.getByText('Riverside Leisure Centre')).toBeOnTheScreen();
    expect(isIconOnFocusedScreen(faBicycle)).toBe(true);
  });

  it('show on "Time to leave"', async () => {
    await renderApp({
      now: parseTime('17:39'),
      events: [runEvent(GYM_EVENT, [7, 3])],
    });

    await pressButton('Done');

    expect(screen.getByText('Riverside Leisure Centre')).toBeOnTheScreen();
    expect(isIconOnFocusedScreen(faBicycle)).toBe(true);
  });
});
