import { FREE_EVENT_CAP } from '../../../src/core/pro/eventCap';
import { createSeededServices } from '../../fixtures/seedServices';
import { parseTime } from '../../fixtures/time';
import { isStorageWrite, launchProcess } from '../launchProcess';
import { flushPromises } from '../launchStore';
import { readStoredEvents } from '../storeQueries';
import { hasDuplicateOccurrence } from './invariants';

/** One device, the app's current process on it, and the model of what it must hold. */
export class Simulation {
  // Four days before the DST change in Europe/London.
  services = createSeededServices({ now: parseTime('07:00', '2027-03-24') });
  process = null;
  writeCountUntilKill = Infinity;
  /** The draft of an open Event Editor. Other steps can make it stale. */
  editorDraft = null;

  /** Every attempted save. The title of an event is the index of its save. */
  saves = [];
  /** The index of the latest acknowledged save of each event or series. */
  saveIndexByRootId = new Map();
  /** The name in the latest acknowledged save of each routine. */
  routineNameById = new Map();
  maxOpenEventCount = FREE_EVENT_CAP;
  rejections = [];
  /** Names of the situations that have occurred. */
  coverage = new Set();

  get state() {
    return this.process.store.getState();
  }

  get actions() {
    return this.process.store.actions;
  }

  get now() {
    return this.services.clock.getCurrentTime();
  }

  /** True if no write is queued or in progress. */
  get isStorageCurrent() {
    const { writeGate } = this.services.storage;
    return writeGate.mode !== 'hang' && !this.state.hasWriteFailure;
  }

  getSave(event) {
    return this.saves[Number(event.title)];
  }

  /** Does not await promise, which stays pending for as long as a service hangs. */
  trackPromise(promise) {
    promise.catch(error => this.rejections.push(error));
  }

  /** Kills the process and aborts its hanging calls, which would otherwise complete. */
  async killProcess() {
    const { notifier, storage, widgetWriter } = this.services;
    const hangingGates = [
      storage.writeGate,
      notifier.gate,
      widgetWriter.gate,
    ].filter(gate => gate.mode === 'hang');
    this.process.kill();
    this.editorDraft = null;
    hangingGates.forEach(gate => gate.setMode('fail'));
    await flushPromises();
    hangingGates.forEach(gate => gate.setMode('succeed'));
  }

  async launchProcess() {
    this.process = await launchProcess(this.services, call => {
      this.writeCountUntilKill -= isStorageWrite(call) ? 1 : 0;
      return this.writeCountUntilKill === 0;
    });
    await this.relaunchIfKilled();
  }

  async relaunchIfKilled() {
    if (!this.process.isAlive()) {
      this.coverage.add('kill after a write');
      if (hasDuplicateOccurrence(readStoredEvents(this.services))) {
        this.coverage.add('kill between the two writes of a series');
      }
      this.writeCountUntilKill = Infinity;
      await this.killProcess();
      await this.launchProcess();
    }
  }

  /** Runs everything that the last action caused. */
  async runUntilIdle() {
    await flushPromises();
    await this.relaunchIfKilled();
  }
}
