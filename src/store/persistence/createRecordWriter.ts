import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { ignoreError } from '../../utils/ignoreError';
import type { StateContainer } from '../createStateContainer';
import { getRecordType, getWritableKey, serializeRecord } from './records';

type WriteOperation = () => Promise<void>;

/**
 * Writes reach storage in call order and a failed write blocks the later ones, so
 * storage always holds a state that the app has been in.
 */
export interface RecordWriter {
  /** Keeps the write queued until it succeeds. */
  enqueueWrite(key: string, record: object): void;
  enqueueRemoval(keys: string[]): void;
  /** Removes every record except the entitlement. */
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
  const queuedOperations: WriteOperation[] = [];
  const runSerially = createSerialQueue();

  function resolveKey(key: string): string {
    return getWritableKey(key, getState().unreadableKeys);
  }

  function createWriteOperation(key: string, record: object): WriteOperation {
    return () => storage.setItem(resolveKey(key), serializeRecord(record));
  }

  async function drainQueue(): Promise<void> {
    try {
      while (queuedOperations.length > 0) {
        await queuedOperations[0]();
        queuedOperations.shift();
      }
    } finally {
      const hasWriteFailure = queuedOperations.length > 0;
      if (hasWriteFailure !== getState().hasWriteFailure) {
        setState({ hasWriteFailure });
      }
    }
  }

  function flushQueue(): Promise<void> {
    return runSerially(drainQueue).catch(ignoreError);
  }

  function enqueueOperation(operation: WriteOperation): void {
    queuedOperations.push(operation);
    flushQueue();
  }

  async function removeUserKeys(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(getRecordType);
    await storage.removeItems(
      keys.filter(key => getRecordType(key) !== 'entitlement'),
    );
  }

  return {
    enqueueWrite: (key, record) =>
      enqueueOperation(createWriteOperation(key, record)),
    enqueueRemoval: keys =>
      enqueueOperation(() => storage.removeItems(keys.map(resolveKey))),
    enqueueUserDataRemoval: () => enqueueOperation(removeUserKeys),
    writeRecord: (key, record) =>
      runSerially(() => drainQueue().then(createWriteOperation(key, record))),
    flushQueue,
  };
}
