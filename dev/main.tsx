import './allowDateSubclasses';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createStore } from '../src/store/createStore';
import { createBrowserServices } from './createBrowserServices';
import { createDevApi } from './createDevApi';
import { createSeededServices } from './fixtures/seedServices';
import { DevPanel } from './panel/DevPanel';
import { getScenario } from './scenarios';

const searchParams = new URLSearchParams(location.search);
const scenarioName = searchParams.get('scenario');
const scenario = scenarioName ? getScenario(scenarioName) : null;

const services = scenario
  ? createSeededServices(scenario)
  : createBrowserServices();
if (searchParams.has('clock')) {
  services.device.is24HourClock = searchParams.get('clock') === '24';
}
const store = createStore(services);
window.doorbyDev = createDevApi(services, store);

createRoot(document.getElementById('app')!).render(
  <App services={services} store={store} />,
);

// The body is the phone frame, so the panel is its sibling.
const panelElement = document.createElement('aside');
panelElement.id = 'dev-panel';
document.documentElement.append(panelElement);
createRoot(panelElement).render(
  <DevPanel services={services} scenarioName={scenarioName} />,
);

for (const runStep of scenario?.steps ?? []) {
  await runStep(services);
}
document.body.dataset.ready = 'true';
