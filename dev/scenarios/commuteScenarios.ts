import type { FakeServices } from '../fakes/createFakeServices';
import { GYM_EVENT, HARBOUR_ROAD, WORK_SERIES } from '../fixtures/samples';
import {
  pressControls,
  pressReturn,
  typeText,
  waitMs,
  type Scenario,
  type ScenarioStep,
} from './steps';

const openCommute = pressControls('New event', 'Estimate commute');

function estimateCommute(
  query: string,
  ...steps: ScenarioStep[]
): ScenarioStep[] {
  return [
    openCommute,
    typeText('Destination', query),
    pressReturn('Destination'),
    ...steps,
  ];
}

function matchHarbourRoad({ deviceGeocoder }: FakeServices) {
  deviceGeocoder.result = HARBOUR_ROAD;
}

function suspendGeocoder({ deviceGeocoder }: FakeServices) {
  deviceGeocoder.gate.setMode('hang');
}

export const commuteScenarios: Record<string, Scenario> = {
  commute: {
    configureServices: matchHarbourRoad,
    steps: estimateCommute('14 Harbour Road', pressControls('Transit')),
  },
  'commute-idle': { steps: [openCommute] },
  'commute-recent': { events: [WORK_SERIES, GYM_EVENT], steps: [openCommute] },
  'commute-suggestions': {
    steps: [openCommute, typeText('Destination', 'lon'), waitMs(400)],
  },
  'commute-locating': {
    configureServices: ({ locator }) => locator.positionGate.setMode('hang'),
    steps: estimateCommute('14 Harbour Road'),
  },
  'commute-looking-up': {
    configureServices: suspendGeocoder,
    steps: estimateCommute('14 Harbour Road'),
  },
  'commute-parking': {
    configureServices: matchHarbourRoad,
    steps: estimateCommute('14 Harbour Road', pressControls('+5 min to park')),
  },
  'commute-approximate': { steps: estimateCommute('Watford') },
  'commute-typed-origin': {
    steps: [
      openCommute,
      pressControls('Change'),
      typeText('From', 'Luton'),
      typeText('Destination', 'Watford'),
      pressReturn('Destination'),
    ],
  },
  'commute-too-far': { steps: estimateCommute('Paris') },
  'commute-location-denied': {
    configureServices({ locator }) {
      locator.access = 'denied';
    },
    steps: [openCommute],
  },
  'commute-location-off': {
    configureServices({ locator }) {
      locator.access = 'unavailable';
    },
    steps: [openCommute],
  },
  'commute-no-match': { steps: estimateCommute('14 Harbour Road') },
  'commute-timeout': {
    configureServices: suspendGeocoder,
    steps: estimateCommute('14 Harbour Road', waitMs(8200)),
  },
  'commute-offline': {
    events: [WORK_SERIES, GYM_EVENT],
    configureServices: ({ connectivityMonitor }) =>
      connectivityMonitor.setOnline(false),
    steps: [openCommute],
  },
};
