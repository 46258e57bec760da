import { screen } from '@testing-library/react-native';
import { buildEvent } from '../dev/fixtures/builders';
import { relaunchApp, renderApp, renderRun } from '../dev/testing/renderApp';
import { openNextEventEditor } from '../dev/testing/screenNavigation';
import {
  getButton,
  getCountdownText,
  getHeading,
  queryHeading,
} from '../dev/testing/screenQueries';
import { advanceTime, pressButton, typeText } from '../dev/testing/userActions';

describe('loading', () => {
  function renderWithReadMode(mode) {
    return renderApp({
      events: [buildEvent()],
      configureServices: ({ storage }) => storage.readGate.setMode(mode),
    });
  }

  it('shows the launch screen while storage is slow', async () => {
    await renderWithReadMode('hang');

    expect(
      screen.getByRole('progressbar', { name: 'Opening Doorby' }),
    ).toBeOnTheScreen();
  });

  it('shows an error, not an empty app, after a failure', async () => {
    await renderWithReadMode('fail');

    expect(getHeading("Couldn't open your events")).toBeOnTheScreen();
    expect(queryHeading('No events yet')).not.toBeOnTheScreen();
  });

  it('offers Retry again after a second failure', async () => {
    await renderWithReadMode('fail');

    await pressButton('Retry');

    expect(getButton('Retry')).toBeEnabled();
  });

  it('shows the stored events after a successful Retry', async () => {
    const { services } = await renderWithReadMode('fail');
    services.storage.readGate.setMode('succeed');

    await pressButton('Retry');

    expect(getButton('Next start · Work')).toBeOnTheScreen();
  });
});

describe('unreadable records', () => {
  const seed = {
    events: [buildEvent()],
    configureServices({ storage }) {
      storage.items.set('event:truncated', '{"schemaVersion":1,');
      storage.items.set('event:newer', '{"schemaVersion":2}');
    },
  };

  it('are counted on Home beside the readable events', async () => {
    await renderApp(seed);

    expect(screen.getByText("Couldn't open 2 saved items")).toBeOnTheScreen();
    expect(getButton('Work')).toBeOnTheScreen();
  });

  it('are not reported again after "Got it"', async () => {
    const app = await renderApp(seed);
    await pressButton('Got it');

    await relaunchApp(app);

    expect(screen.queryByText(/Couldn't open/)).not.toBeOnTheScreen();
  });
});

describe('a failed Save', () => {
  async function saveWithWriteFailure() {
    const app = await renderApp({ events: [buildEvent()] });
    await openNextEventEditor();
    await typeText('Title', 'Office');
    app.services.storage.writeGate.setMode('fail');
    await pressButton('Save');
    return app;
  }

  it('is reported', async () => {
    await saveWithWriteFailure();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
  });

  it('keeps the draft', async () => {
    await saveWithWriteFailure();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Office');
  });

  it('still asks before the draft is discarded', async () => {
    await saveWithWriteFailure();

    await pressButton('Back');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('can be repeated once storage works', async () => {
    const { services } = await saveWithWriteFailure();
    services.storage.writeGate.setMode('succeed');

    await pressButton('Save');

    expect(getHeading('Office')).toBeOnTheScreen();
  });
});

describe('a failed write in Guided Prep', () => {
  async function finishTaskWithWriteFailure() {
    const app = await renderRun('08:11');
    app.services.storage.writeGate.setMode('fail');
    await pressButton('Done');
    return app;
  }

  it('is reported', async () => {
    await finishTaskWithWriteFailure();

    expect(
      screen.getByText("Couldn't save your last change"),
    ).toBeOnTheScreen();
  });

  it('keeps the countdown running', async () => {
    await finishTaskWithWriteFailure();

    await advanceTime(3000);

    expect(getCountdownText()).toBe('9:57');
  });

  it('is no longer reported after an automatic retry succeeds', async () => {
    const { services } = await finishTaskWithWriteFailure();
    services.storage.writeGate.setMode('succeed');

    await advanceTime(3000);

    expect(screen.queryByText(/Couldn't save/)).not.toBeOnTheScreen();
  });
});

describe('an error during rendering', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  async function openEditorThatThrows() {
    const { services } = await renderApp({ events: [buildEvent()] });
    services.device.getRegionCode = () => {
      throw new Error('getRegionCode failed');
    };
    await pressButton('New event');
  }

  it('shows a failure screen', async () => {
    await openEditorThatThrows();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home with the stored events on Retry', async () => {
    await openEditorThatThrows();

    await pressButton('Retry');

    expect(getButton('Next start · Work')).toBeOnTheScreen();
  });
});
