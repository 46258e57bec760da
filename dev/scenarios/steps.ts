// A scenario reaches its screen through the same controls as a user.
import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSeed } from '../fixtures/seedServices';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=radio], [role=checkbox], [role=link]';

export type ScenarioStep = (services: FakeServices) => void | Promise<void>;

export interface Scenario extends DeviceSeed {
  steps?: ScenarioStep[];
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Returns the topmost visible control whose accessible name equals, or else contains, name. */
export function findControl(name: string): HTMLElement | undefined {
  const controls = [
    ...document.body.querySelectorAll<HTMLElement>(CONTROL_SELECTOR),
  ].filter(control => !control.closest('[aria-hidden=true], :disabled'));
  const getName = (control: HTMLElement) =>
    control.ariaLabel ?? control.textContent ?? '';
  return (
    controls.findLast(control => getName(control) === name) ??
    controls.findLast(control => getName(control).includes(name))
  );
}

async function waitForControl(name: string): Promise<HTMLElement> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await sleep(POLL_INTERVAL_MS);
    const control = findControl(name);
    if (control) {
      return control;
    }
  }
  throw new Error(`No visible control has name="${name}"`);
}

export function setInputValue(input: HTMLElement, text: string): void {
  // React ignores an input event unless the value was set through the prototype.
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function pressControls(...names: string[]): ScenarioStep {
  return async () => {
    for (const name of names) {
      (await waitForControl(name)).click();
    }
  };
}

export function typeText(label: string, text: string): ScenarioStep {
  return async () => setInputValue(await waitForControl(label), text);
}

export function pressReturn(label: string): ScenarioStep {
  return async () => {
    const input = await waitForControl(label);
    input.dispatchEvent(
      new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
    );
  };
}

export function waitUntilVisible(name: string): ScenarioStep {
  return async () => {
    await waitForControl(name);
  };
}

export function waitMs(durationMs: number): ScenarioStep {
  return () => sleep(durationMs);
}
