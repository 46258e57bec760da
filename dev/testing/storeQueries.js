import { findEvent } from '../../src/core/events/eventCollection';

function parseField(fieldName, value) {
  const isInstant = fieldName.endsWith('At') && typeof value === 'string';
  return isInstant ? Date.parse(value) : value;
}

/** Parses the record at key without the store's schemas. Instants are epoch ms. */
export function readStoredRecord({ storage }, key) {
  const record = JSON.parse(storage.items.get(key), parseField);
  delete record.schemaVersion;
  return record;
}

export function getStoredKeys({ storage }, prefix = '') {
  return [...storage.items.keys()].filter(key => key.startsWith(prefix)).sort();
}

/** Omits cancelled events. */
export function readStoredEvents(services) {
  return getStoredKeys(services, 'event:')
    .map(key => readStoredRecord(services, key))
    .filter(event => event.status !== 'cancelled');
}

/** Returns an array that receives the key of each later write or removal. */
export function recordChangedKeys({ storage }) {
  const changedKeys = [];
  storage.subscribeToChanges(key => changedKeys.push(key));
  return changedKeys;
}

export function getEvent(store, eventId = 'work') {
  return findEvent(store.getState(), eventId);
}

export function getTaskStates(store, eventId = 'work') {
  return getEvent(store, eventId).tasks.map(task => task.state);
}

export function getStatusesById(store) {
  const { openEvents, pastEvents } = store.getState();
  return Object.fromEntries(
    [...openEvents, ...pastEvents].map(({ id, status }) => [id, status]),
  );
}

/** Maps each pending notification's id to its fireAt, as "HH:mm" in UTC. */
export function getPendingTimesById({ notifier }) {
  return Object.fromEntries(
    notifier
      .getPendingNotifications()
      .map(({ id, fireAt }) => [
        id,
        new Date(fireAt).toISOString().slice(11, 16),
      ]),
  );
}
