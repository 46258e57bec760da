import { HARBOUR_ROAD } from '../../../../dev/fixtures/samples';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  pressButton,
  pressReturn,
  typeText,
} from '../../../../dev/testing/userActions';

export async function navigateToCommute() {
  await pressButton('New event');
  await pressButton('Estimate commute');
}

/** Opens Commute from a blank draft. The device geocoder's result defaults to HARBOUR_ROAD. */
export async function openCommute(configureServices) {
  const { services } = await renderApp();
  services.deviceGeocoder.result = HARBOUR_ROAD;
  configureServices?.(services);
  await navigateToCommute();
  return services;
}

export async function submitDestination(text = '14 harbour road') {
  await typeText('Destination', text);
  await pressReturn('Destination');
}
