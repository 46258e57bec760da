import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, StyleSheet } from 'react-native';
import { buildEvent, buildRoutine } from '../dev/fixtures/builders';
import { parseTime } from '../dev/fixtures/time';
import { renderApp, renderRun } from '../dev/testing/renderApp';
import {
  openBlankEditor,
  openNextEventEditor,
} from '../dev/testing/screenNavigation';
import {
  getButton,
  getHeading,
  listHostAncestors,
  queryButton,
  queryHeading,
} from '../dev/testing/screenQueries';
import { recordChangedKeys } from '../dev/testing/storeQueries';
import {
  advanceTime,
  pressButton,
  runAndRender,
  setClockTime,
  typeText,
} from '../dev/testing/userActions';

async function openEditedDraft(seed) {
  await openBlankEditor(seed);
  await typeText('Title', 'Dentist');
  await pressButton('Add Shower');
}

describe('safe area with insets of 47 and 34', () => {
  function sumAncestorStyle(element, propertyName) {
    return listHostAncestors(element)
      .map(({ props }) => StyleSheet.flatten(props.style)?.[propertyName] ?? 0)
      .reduce((total, value) => total + value);
  }

  it('contains the app bar and the footer of a screen', async () => {
    await renderRun('08:05');

    expect(
      sumAncestorStyle(getButton('Stop'), 'paddingTop'),
    ).toBeGreaterThanOrEqual(47);
    expect(
      sumAncestorStyle(getButton('Skip'), 'paddingBottom'),
    ).toBeGreaterThanOrEqual(34);
  });

  it('contains the header and the footer of a sheet', async () => {
    await openEditedDraft();

    await pressButton('Buffer, 10 min');

    expect(
      sumAncestorStyle(getButton('Close'), 'paddingTop'),
    ).toBeGreaterThanOrEqual(47);
    expect(
      sumAncestorStyle(getButton('Set'), 'paddingBottom'),
    ).toBeGreaterThanOrEqual(34);
  });
});

describe('system back navigation', () => {
  /** Sends the event of Android's back button or of the iOS back swipe. */
  function navigateBack() {
    if (Platform.OS === 'android') {
      return runAndRender(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }
    const nativeScreen = listHostAncestors(
      screen.getAllByRole('heading')[0],
    ).find(({ type }) => type === 'RNSScreen');
    const eventName = nativeScreen.props.preventNativeDismiss
      ? 'nativeDismissCancelled'
      : 'dismissed';
    return runAndRender(() =>
      fireEvent(nativeScreen, eventName, { nativeEvent: { dismissCount: 1 } }),
    );
  }

  it('closes only the sheet if one is open', async () => {
    await openEditedDraft();
    await pressButton('Buffer, 10 min');

    // A Modal receives Android's back button as requestClose.
    await runAndRender(() => fireEvent(getButton('Set'), 'requestClose'));

    expect(queryButton('Set')).not.toBeOnTheScreen();
    expect(queryHeading('Discard changes?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('asks before discarding edits', async () => {
    await openEditedDraft();

    await navigateBack();

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves Guided Prep without stopping the run', async () => {
    await renderRun('08:05');

    await navigateBack();

    expect(getButton('Resume')).toBeOnTheScreen();
  });
});

describe('overlays', () => {
  it('share one Modal when a sheet leads to a dialog', async () => {
    await openEditedDraft({ routines: [buildRoutine()] });
    await pressButton('Use a routine');

    await pressButton('Weekday morning');

    expect(getHeading('Replace your tasks?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('share one Modal when a sheet opens during the exit of another', async () => {
    await openEditedDraft();
    await pressButton('Buffer, 10 min');
    await pressButton('30 min');

    await pressButton('Save');

    expect(getHeading('How long to get there?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('remove the Modal after the exit of 220 ms', async () => {
    await openEditedDraft();
    await pressButton('Buffer, 10 min');
    await pressButton('Close');

    await advanceTime(220);

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});

describe('a double tap', () => {
  async function doubleTapButton(name) {
    const button = getButton(name);
    await runAndRender(() => fireEvent.press(button));
    await advanceTime(150);
    await runAndRender(() => fireEvent.press(button));
  }

  it('on Save writes once', async () => {
    const { services } = await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    const writtenKeys = recordChangedKeys(services);
    services.storage.writeGate.setMode('hang');

    await doubleTapButton('Save');
    await runAndRender(() => services.storage.writeGate.setMode('succeed'));

    expect(writtenKeys).toEqual(['event:work']);
  });

  it.each(['Done', 'Skip'])('on %s advances once', async buttonName => {
    await renderRun('08:05');

    await doubleTapButton(buttonName);

    expect(getHeading('Get dressed')).toBeOnTheScreen();
  });

  it('on "New event" opens an unedited draft', async () => {
    await renderApp();
    await doubleTapButton('New event');

    await pressButton('Back');

    expect(queryHeading('Discard changes?')).not.toBeOnTheScreen();
  });
});

describe('keep awake', () => {
  it('is on in Guided Prep', async () => {
    const { services } = await renderRun('08:05');

    expect(services.device.isKeptAwake).toBe(true);
  });

  it('is off after leaving Guided Prep', async () => {
    const { services } = await renderRun('08:05');

    await pressButton('Timeline');

    expect(services.device.isKeptAwake).toBe(false);
  });
});

describe('haptics', () => {
  it('mark Done', async () => {
    const { services } = await renderRun('08:05');

    await pressButton('Done');

    expect(services.device.haptics).toEqual(['success']);
  });

  it('mark the changes to amber and to red once each', async () => {
    const { services } = await renderRun('08:05');

    await setClockTime(services, parseTime('08:08'));
    await setClockTime(services, parseTime('08:09'));
    await setClockTime(services, parseTime('08:12'));

    expect(services.device.haptics).toEqual(['warning', 'warning']);
  });
});
