import type { ConnectivityMonitor } from '../../src/services/ConnectivityMonitor';
import { createEmitter } from '../../src/utils/createEmitter';

export class FakeConnectivityMonitor implements ConnectivityMonitor {
  isConnected = true;
  private changeEmitter = createEmitter<boolean>();

  subscribeToChanges = this.changeEmitter.subscribe;

  async isOnline() {
    return this.isConnected;
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.changeEmitter.emit(isOnline);
  }
}
