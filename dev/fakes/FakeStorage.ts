import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createEmitter } from '../../src/utils/createEmitter';
import { CallGate } from './CallGate';

export class FakeStorage implements KeyValueStorage {
  items = new Map<string, string>();
  readGate = new CallGate();
  writeGate = new CallGate();
  private changeEmitter = createEmitter<string>();

  /** Reports the key of each item after it is written or removed. */
  subscribeToChanges = this.changeEmitter.subscribe;

  async getAllKeys() {
    await this.readGate.admitCall();
    return [...this.items.keys()];
  }

  async getItems(keys: readonly string[]) {
    await this.readGate.admitCall();
    const keySet = new Set(keys);
    return [...this.items].filter(([key]) => keySet.has(key));
  }

  async setItem(key: string, value: string) {
    await this.writeGate.admitCall();
    this.items.set(key, value);
    this.changeEmitter.emit(key);
  }

  async removeItems(keys: readonly string[]) {
    await this.writeGate.admitCall();
    keys.forEach(key => this.items.delete(key));
    keys.forEach(this.changeEmitter.emit);
  }
}
