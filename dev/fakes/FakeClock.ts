import type { TimeZone } from '../../src/core/types';
import type { Clock } from '../../src/services/Clock';
import { createEmitter } from '../../src/utils/createEmitter';
import { startSecondTimer } from '../../src/utils/startSecondTimer';
import { createIntlTimeZone } from './createIntlTimeZone';

/** Runs at the speed of Date.now(), from an instant and in a zone that can be set. */
export class FakeClock implements Clock {
  timeZone: TimeZone;
  offsetMs = 0;
  private tickEmitter = createEmitter();
  private stopTimer = this.startTimer();

  constructor(timeZoneId: string) {
    this.timeZone = createIntlTimeZone(timeZoneId);
  }

  private startTimer() {
    return startSecondTimer(() => this.getCurrentTime(), this.tickEmitter.emit);
  }

  getCurrentTime() {
    return Date.now() + this.offsetMs;
  }

  getTimeZoneId() {
    return this.timeZone.id;
  }

  getUtcOffsetMinutes(instant: number) {
    return this.timeZone.getUtcOffsetMinutes(instant);
  }

  subscribeToTicks(listener: () => void) {
    return this.tickEmitter.subscribe(listener);
  }

  /** Jumps to instant and emits one tick. */
  setCurrentTime(instant: number) {
    this.offsetMs = instant - Date.now();
    this.stopTimer();
    this.stopTimer = this.startTimer();
    this.tickEmitter.emit();
  }

  setTimeZone(timeZoneId: string) {
    this.timeZone = createIntlTimeZone(timeZoneId);
  }
}
