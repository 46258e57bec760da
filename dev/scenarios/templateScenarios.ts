import { pressControls, type Scenario } from './steps';

export const templateScenarios: Record<string, Scenario> = {
  templates: { steps: [pressControls('Use a template')] },
  'templates-pro': { isPro: true, steps: [pressControls('Use a template')] },
};
