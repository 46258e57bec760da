import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../App';
import { buildEvent, runEvent } from '../fixtures/builders';
import { createSeededServices } from '../fixtures/seedServices';
import { parseTime } from '../fixtures/time';
import { flushPromises, launchStoreWithServices } from './launchStore';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderAppWithServices(services) {
  const app = await launchStoreWithServices(services);
  render(<App {...app} initialMetrics={SAFE_AREA_METRICS} />);
  await act(flushPromises);
  return app;
}

/** Launches the whole app. Takes a DeviceSeed, and the system's fontScale. */
export function renderApp({ fontScale = 1, ...seed } = {}) {
  const { width, height } = SAFE_AREA_METRICS.frame;
  Dimensions.set({ window: { width, height, scale: 3, fontScale } });
  return renderAppWithServices(createSeededServices(seed));
}

/** Kills the app, and launches it again at the instant now. */
export function relaunchApp(
  { store, services },
  now = services.clock.getCurrentTime(),
) {
  screen.unmount();
  store.dispose();
  services.clock.setCurrentTime(now);
  return renderAppWithServices(services);
}

/** Launches the app at timeText, during a run of the base event that started at 08:00. */
export function renderRun(timeText, { actualDurationsMin, ...seed } = {}) {
  return renderApp({
    now: parseTime(timeText),
    events: [runEvent(buildEvent(), actualDurationsMin)],
    ...seed,
  });
}
