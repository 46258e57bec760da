import type { GenericSchema } from 'valibot';
import {
  EMPTY_EVENT_COLLECTION,
  mergeEvents,
} from '../../core/events/eventCollection';
import { FREE_ENTITLEMENT } from '../../core/pro/entitlement';
import type { PrepEvent } from '../../core/types';
import { BUILT_IN_ROUTINES } from '../../data/builtInRoutines';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { DEFAULT_SETTINGS, type PersistedState } from '../state';
import {
  getRecordType,
  getRoutineKey,
  parseRecord,
  type RecordType,
} from './records';
import {
  entitlementSchema,
  eventSchema,
  routineSchema,
  settingsSchema,
} from './schemas';

interface LoadResult {
  state: PersistedState;
  /** Cancelled events and those beyond the history limit. */
  obsoleteEventIds: string[];
}

/** Deleting a routine removes only its own record, so references are cleared here. */
function clearDeletedRoutineIds(
  events: PrepEvent[],
  storedKeys: string[],
): PrepEvent[] {
  const existingKeys = new Set([
    ...storedKeys,
    ...BUILT_IN_ROUTINES.map(routine => getRoutineKey(routine.id)),
  ]);
  return events.map(event =>
    event.routineId === null || existingKeys.has(getRoutineKey(event.routineId))
      ? event
      : { ...event, routineId: null },
  );
}

/** Reads every record and writes nothing. */
export async function loadPersistedState(
  storage: KeyValueStorage,
): Promise<LoadResult> {
  const keys = (await storage.getAllKeys()).filter(getRecordType).sort();
  const items = await storage.getItems(keys);
  const unreadableKeys: string[] = [];

  function parseRecords<Output>(
    recordType: RecordType,
    schema: GenericSchema<unknown, Output>,
  ): Output[] {
    const records: Output[] = [];
    for (const [key, json] of items) {
      if (getRecordType(key) === recordType) {
        const record = parseRecord(schema, json);
        if (record) {
          records.push(record);
        } else {
          unreadableKeys.push(key);
        }
      }
    }
    return records;
  }

  const routines = parseRecords('routine', routineSchema).sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const events = clearDeletedRoutineIds(
    parseRecords('event', eventSchema),
    keys,
  );
  const { openEvents, pastEvents } = mergeEvents(
    EMPTY_EVENT_COLLECTION,
    events,
  );
  const keptIds = new Set(
    [...openEvents, ...pastEvents].map(event => event.id),
  );

  return {
    state: {
      openEvents,
      pastEvents,
      routines,
      settings:
        parseRecords('settings', settingsSchema).at(-1) ?? DEFAULT_SETTINGS,
      entitlement:
        parseRecords('entitlement', entitlementSchema).at(-1) ??
        FREE_ENTITLEMENT,
      unreadableKeys,
    },
    obsoleteEventIds: events
      .map(event => event.id)
      .filter(id => !keptIds.has(id)),
  };
}
