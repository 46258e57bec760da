export const CALL_MODES = ['succeed', 'fail', 'hang'] as const;

export type CallMode = (typeof CALL_MODES)[number];

/** Decides whether the calls of a fake succeed, fail, or hang until the mode changes. */
export class CallGate {
  mode: CallMode = 'succeed';
  private suspendedCalls: (() => void)[] = [];

  setMode(mode: CallMode): void {
    this.mode = mode;
    this.suspendedCalls.splice(0).forEach(resumeCall => resumeCall());
  }

  async admitCall(): Promise<void> {
    while (this.mode === 'hang') {
      await new Promise<void>(resolve => this.suspendedCalls.push(resolve));
    }
    if (this.mode === 'fail') {
      throw new Error('The call failed because CallGate.mode is "fail"');
    }
  }
}
