import fc from 'fast-check';
import { DEVICE_STEPS } from './deviceSteps';
import { Simulation } from './Simulation';
import { USER_STEPS } from './userSteps';

const STEP_COUNT_PER_SIMULATION = 50;

/**
 * A step has a relative weight, an optional record of arbitraries named parameters,
 * and run(simulation, values), which receives one value for each parameter.
 */
const STEPS = { ...DEVICE_STEPS, ...USER_STEPS };

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, parameters = {} }]) => ({
    weight,
    arbitrary: fc.tuple(
      fc.constant(name),
      fc.record(parameters, { noNullPrototype: true }),
    ),
  })),
);

/** Opens the app, and presses Retry if its load has failed. */
async function openApp(simulation) {
  simulation.services.device.setForeground(true);
  simulation.actions.loadData();
  await simulation.runUntilIdle();
}

async function runSimulation(steps, assertInvariants) {
  const simulation = new Simulation();
  await simulation.launchProcess();
  for (const [stepIndex, [name, values]] of steps.entries()) {
    try {
      if (name in USER_STEPS) {
        await openApp(simulation);
      }
      await STEPS[name].run(simulation, values);
      await simulation.runUntilIdle();
      assertInvariants(simulation);
    } catch (cause) {
      throw new Error(
        `Step name=${name} failed at index=${stepIndex}: ${cause.message}`,
        { cause },
      );
    }
  }
  return simulation.coverage;
}

/**
 * Runs stepCount random steps on fresh devices and calls assertInvariants after each.
 * Resolves to the names of the situations that occurred.
 */
export async function runSimulations(stepCount, assertInvariants) {
  const coverage = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEP_COUNT_PER_SIMULATION,
    maxLength: STEP_COUNT_PER_SIMULATION,
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      // The timer of the previous FakeClock would keep its simulation in memory.
      jest.clearAllTimers();
      const names = await runSimulation(steps, assertInvariants);
      names.forEach(name => coverage.add(name));
    }),
    {
      numRuns: Math.ceil(stepCount / STEP_COUNT_PER_SIMULATION),
      unbiased: true,
      // The step count is fixed, so shrinking would not shorten a counterexample.
      endOnFailure: true,
    },
  );
  return [...coverage].sort();
}
