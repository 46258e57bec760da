import * as v from 'valibot';

const SCHEMA_VERSION = 1;
const RECORD_TYPES = ['event', 'routine', 'settings', 'entitlement'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';

export function getEventKey(eventId: string): string {
  return `event:${eventId}`;
}

export function getRoutineKey(routineId: string): string {
  return `routine:${routineId}`;
}

/** Returns undefined for a key that the store does not own. */
export function getRecordType(key: string): RecordType | undefined {
  return RECORD_TYPES.find(recordType => key.startsWith(recordType));
}

/** True for the keys that "Delete all data" removes. */
export function isUserDataKey(key: string): boolean {
  const recordType = getRecordType(key);
  return recordType !== undefined && recordType !== 'entitlement';
}

/** Appends "~" to key until it names no unreadable record. */
export function getWritableKey(key: string, unreadableKeys: string[]): string {
  return unreadableKeys.includes(key)
    ? getWritableKey(`${key}~`, unreadableKeys)
    : key;
}

function serializeField(fieldName: string, value: unknown): unknown {
  const isInstant = fieldName.endsWith('At') && typeof value === 'number';
  return isInstant ? new Date(value).toISOString() : value;
}

export function serializeRecord(record: object): string {
  return JSON.stringify(
    { schemaVersion: SCHEMA_VERSION, ...record },
    serializeField,
  );
}

/** Returns null if json is malformed, invalid or of another schema version. */
export function parseRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: string,
): Output | null {
  try {
    const record = JSON.parse(json);
    return record.schemaVersion === SCHEMA_VERSION
      ? v.parse(schema, record)
      : null;
  } catch {
    return null;
  }
}
