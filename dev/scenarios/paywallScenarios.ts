import type { CallMode } from '../fakes/CallGate';
import type { FakeBilling } from '../fakes/FakeBilling';
import { buildPlannedEvents } from '../fixtures/builders';
import {
  pressControls,
  waitMs,
  waitUntilVisible,
  type Scenario,
  type ScenarioStep,
} from './steps';

const pressSubscribe = pressControls('Subscribe');

function exceedEventCap(...steps: ScenarioStep[]): Scenario {
  return {
    events: buildPlannedEvents(3),
    steps: [
      pressControls('Templates', 'Work', 'Save'),
      waitUntilVisible('Restore'),
      ...steps,
    ],
  };
}

function setBillingMode(mode: CallMode): ScenarioStep {
  return ({ billing }) => billing.gate.setMode(mode);
}

function setPurchaseStatus(
  status: FakeBilling['purchaseStatus'],
): ScenarioStep {
  return ({ billing }) => {
    billing.purchaseStatus = status;
  };
}

export const paywallScenarios: Record<string, Scenario> = {
  paywall: exceedEventCap(),
  'paywall-price-loading': {
    ...exceedEventCap(),
    configureServices: setBillingMode('hang'),
  },
  'paywall-price-unavailable': {
    ...exceedEventCap(),
    configureServices: setBillingMode('fail'),
  },
  'paywall-purchasing': exceedEventCap(setBillingMode('hang'), pressSubscribe),
  'paywall-pending': exceedEventCap(
    setPurchaseStatus('pending'),
    pressSubscribe,
  ),
  'paywall-cancelled': exceedEventCap(
    setPurchaseStatus('cancelled'),
    pressSubscribe,
  ),
  'paywall-failed': exceedEventCap(setBillingMode('fail'), pressSubscribe),
  'paywall-timed-out': exceedEventCap(
    setBillingMode('hang'),
    pressSubscribe,
    waitMs(15_200),
  ),
  'paywall-nothing-to-restore': exceedEventCap(pressControls('Restore')),
  'paywall-subscribed': exceedEventCap(pressSubscribe),
};
