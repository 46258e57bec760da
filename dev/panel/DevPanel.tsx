import { useEffect, useReducer } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';
import { getScenarioNames } from '../scenarios';
import { ClockSection } from './ClockSection';
import { SelectControl } from './controls';
import { FakesSection } from './FakesSection';
import { OutputSections } from './OutputSections';

const MIN_WINDOW_WIDTH = 600;
const NO_SCENARIO = 'none (your own data)';

interface DevPanelProps {
  services: FakeServices;
  scenarioName: string | null;
}

function openScenario(name: string): void {
  location.search = name === NO_SCENARIO ? '' : `scenario=${name}`;
}

export function DevPanel({ services, scenarioName }: DevPanelProps) {
  // The fakes are mutable, so the panel reads them again on each tick and each change.
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => services.clock.subscribeToTicks(forceRender), [services]);

  if (window.innerWidth < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <div onChange={forceRender}>
      <section>
        <SelectControl
          label="Scenario"
          value={scenarioName ?? NO_SCENARIO}
          options={[NO_SCENARIO, ...getScenarioNames()]}
          onChange={openScenario}
        />
      </section>
      <ClockSection services={services} />
      <OutputSections services={services} />
      <FakesSection services={services} />
    </div>
  );
}
