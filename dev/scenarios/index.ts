import { appScenarios } from './appScenarios';
import { calendarScenarios } from './calendarScenarios';
import { commuteScenarios } from './commuteScenarios';
import { editorScenarios } from './editorScenarios';
import { guidedPrepScenarios } from './guidedPrepScenarios';
import { homeScenarios } from './homeScenarios';
import { paywallScenarios } from './paywallScenarios';
import { routineScenarios } from './routineScenarios';
import { settingsScenarios } from './settingsScenarios';
import type { Scenario } from './steps';
import { templateScenarios } from './templateScenarios';
import { timelineScenarios } from './timelineScenarios';

const SCENARIOS: Record<string, Scenario | undefined> = {
  ...homeScenarios,
  ...appScenarios,
  ...templateScenarios,
  ...editorScenarios,
  ...commuteScenarios,
  ...timelineScenarios,
  ...guidedPrepScenarios,
  ...routineScenarios,
  ...paywallScenarios,
  ...settingsScenarios,
  ...calendarScenarios,
};

export function getScenarioNames(): string[] {
  return Object.keys(SCENARIOS);
}

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `scenario="${name}" is not one of: ${getScenarioNames().join(', ')}`,
    );
  }
  return scenario;
}
