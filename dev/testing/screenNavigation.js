import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Launches the app with a DeviceSeed and navigates to Settings. */
export async function openSettings(seed) {
  const app = await renderApp(seed);
  await pressButton('Settings');
  return app;
}

/** Launches the app with a DeviceSeed and navigates to the editor of a new event. */
export async function openBlankEditor(seed) {
  const app = await renderApp(seed);
  await pressButton('New event');
  return app;
}

/** Navigates from Home to the editor of the event in the "Next start" banner. */
export async function openNextEventEditor() {
  await pressButton(/^Next start/);
  await pressButton('Edit');
}
