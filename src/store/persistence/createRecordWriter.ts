import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { ignoreError } from '../../utils/ignoreError';
import type { StateContainer } from '../createStateContainer';
import { getWritableKey, isUserDataKey, serializeRecord } from './records';

interface WriteOperation {
  /** False for the entitlement, which enqueueUserDataRemoval keeps. */
  isUserData: boolean;
  run(): Promise<void>;
}

interface QueuedOperation extends WriteOperation {
  sequenceNumber: number;
}

/**
 * Writes reach storage in call order and a failed write blocks the later ones, so
 * storage always holds a state that the app has been in.
 */
export interface RecordWriter {
  /** Keeps the write queued until it succeeds. */
  enqueueWrite(key: string, record: object): void;
  enqueueRemoval(keys: string[]): void;
  /** Removes every record except the entitlement, and discards their queued writes. */
  enqueueUserDataRemoval(): void;
  /** Attempts the write once and rejects if it fails. */
  writeRecord(key: string, record: object): Promise<void>;
  /** Retries the queued writes. Never rejects. */
  flushQueue(): Promise<void>;
}

export function createRecordWriter(
  storage: KeyValueStorage,
  { getState, setState }: StateContainer,
): RecordWriter {
  const runSerially = createSerialQueue();
  let queue: QueuedOperation[] = [];
  let lastSequenceNumber = 0;

  function resolveKey(key: string): string {
    return getWritableKey(key, getState().unreadableKeys);
  }

  function storeRecord(key: string, record: object): Promise<void> {
    return storage.setItem(resolveKey(key), serializeRecord(record));
  }

  async function removeUserData(): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.removeItems(keys.filter(isUserDataKey));
  }

  function setWriteFailure(hasWriteFailure: boolean): void {
    if (hasWriteFailure !== getState().hasWriteFailure) {
      setState({ hasWriteFailure });
    }
  }

  /** Stops at maxSequenceNumber, so that no later operation precedes a writeRecord. */
  async function drainQueue(maxSequenceNumber: number): Promise<void> {
    try {
      while (queue.length > 0 && queue[0].sequenceNumber <= maxSequenceNumber) {
        const [firstOperation] = queue;
        await firstOperation.run();
        queue = queue.filter(operation => operation !== firstOperation);
      }
    } catch (error) {
      setWriteFailure(true);
      throw error;
    }
    setWriteFailure(false);
  }

  function flushQueue(): Promise<void> {
    const maxSequenceNumber = lastSequenceNumber;
    return runSerially(() => drainQueue(maxSequenceNumber)).catch(ignoreError);
  }

  function writeRecord(key: string, record: object): Promise<void> {
    const maxSequenceNumber = lastSequenceNumber;
    return runSerially(async () => {
      await drainQueue(maxSequenceNumber);
      await storeRecord(key, record);
    });
  }

  function enqueueOperation(operation: WriteOperation): void {
    lastSequenceNumber += 1;
    queue.push({ ...operation, sequenceNumber: lastSequenceNumber });
    flushQueue();
  }

  // The removal goes first: on a full disk, a queued write fails until it frees space.
  function enqueueUserDataRemoval(): void {
    const keptOperations = queue.filter(operation => !operation.isUserData);
    queue = [];
    enqueueOperation({ isUserData: true, run: removeUserData });
    keptOperations.forEach(enqueueOperation);
  }

  return {
    enqueueWrite: (key, record) =>
      enqueueOperation({
        isUserData: isUserDataKey(key),
        run: () => storeRecord(key, record),
      }),
    enqueueRemoval: keys =>
      enqueueOperation({
        isUserData: keys.every(isUserDataKey),
        run: () => storage.removeItems(keys.map(resolveKey)),
      }),
    enqueueUserDataRemoval,
    writeRecord,
    flushQueue,
  };
}
