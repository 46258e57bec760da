import assert from 'node:assert/strict';
import { isEventOpen } from '../../../src/core/events/status';
import { buildCountdownNotification } from '../../../src/core/notifications/buildCountdownNotification';
import { buildNotificationPlan } from '../../../src/core/notifications/buildNotificationPlan';
import { FREE_EVENT_CAP } from '../../../src/core/pro/eventCap';
import { buildWidgetContent } from '../../../src/core/widget/buildWidgetContent';
import {
  getStoredKeys,
  readStoredEvents,
  readStoredRecord,
} from '../storeQueries';

function isEventActive(event) {
  return event.status === 'active';
}

function sortById(records) {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function listEvents({ openEvents, pastEvents }) {
  return [...openEvents, ...pastEvents];
}

export function hasDuplicateOccurrence(events) {
  const seriesIds = events
    .filter(event => event.recurrence && isEventOpen(event))
    .map(event => event.recurrence.seriesId);
  return new Set(seriesIds).size < seriesIds.length;
}

/** A later save may have been written although a kill prevented its acknowledgement. */
function assertSavesExist(simulation, events) {
  for (const [rootId, saveIndex] of simulation.saveIndexByRootId) {
    const savedEvents = events.filter(
      event => simulation.getSave(event).rootId === rootId,
    );
    const latestIndex = Math.max(
      ...savedEvents.map(({ title }) => Number(title)),
    );
    assert(latestIndex >= saveIndex, `Save index=${saveIndex} is lost`);
    assert(
      !simulation.saves[latestIndex].isRepeating ||
        savedEvents.some(isEventOpen),
      `Series rootId=${rootId} has no open occurrence`,
    );
  }
}

function assertRoutinesExist({ routineNameById, services }) {
  for (const [id, name] of routineNameById) {
    assert.equal(readStoredRecord(services, `routine:${id}`).name, name);
  }
}

function assertEventCap(simulation) {
  const { openEvents, isPro, undoSnapshot } = simulation.state;
  assert(
    openEvents.length <= simulation.maxOpenEventCount,
    `A free user raised the open event count to ${openEvents.length}`,
  );
  const isFree = !isPro && !simulation.services.billing.entitlement.isPro;
  // Undo, and a kill that reverts unwritten changes, may restore an earlier count.
  if (isFree && !undoSnapshot && simulation.isStorageCurrent) {
    simulation.maxOpenEventCount = Math.max(FREE_EVENT_CAP, openEvents.length);
  }
}

function assertStorageEqualsState({ services, state }, storedEvents) {
  const routines = getStoredKeys(services, 'routine:').map(key =>
    readStoredRecord(services, key),
  );
  // A stored event keeps the id of a deleted routine, which the load clears.
  const events = storedEvents.map(event =>
    routines.some(({ id }) => id === event.routineId)
      ? event
      : { ...event, routineId: null },
  );
  assert.deepEqual(sortById(routines), sortById(state.routines));
  assert.deepEqual(sortById(events), sortById(listEvents(state)));
}

export function assertDataInvariants(simulation) {
  const { services, state } = simulation;
  const storedEvents = readStoredEvents(services);
  assert.deepEqual(simulation.rejections, []);
  assertSavesExist(simulation, storedEvents);
  assertRoutinesExist(simulation);
  assert(
    storedEvents.filter(isEventActive).length <= 1,
    'Storage has two active events',
  );
  if (state.loadStatus !== 'ready') {
    return;
  }
  assertSavesExist(simulation, listEvents(state));
  assert(
    state.openEvents.filter(isEventActive).length <= 1,
    'The state has two active events',
  );
  assert(
    !hasDuplicateOccurrence(state.openEvents),
    'A series has two open occurrences',
  );
  assertEventCap(simulation);
  if (simulation.isStorageCurrent) {
    assertStorageEqualsState(simulation, storedEvents);
  }
}

/** Applies while the app is running and storage, the notifier and the widget work. */
export function assertProjectionInvariants(simulation) {
  const { services, state, now } = simulation;
  const { clock, device, notifier, widgetWriter } = services;
  const canSynchronize =
    state.loadStatus === 'ready' &&
    state.reconciledAt === now &&
    simulation.isStorageCurrent &&
    notifier.gate.mode === 'succeed' &&
    widgetWriter.gate.mode === 'succeed';
  if (!canSynchronize) {
    return;
  }
  const { timeZone } = clock;
  const timeLocale = { timeZone, uses24HourClock: device.is24HourClock };
  const isGranted = notifier.permissionStatus === 'granted';
  const activeEvent = state.openEvents.find(isEventActive);

  assertStorageEqualsState(simulation, readStoredEvents(services));
  assert.deepEqual(
    sortById(notifier.getPendingNotifications()),
    isGranted ? sortById(buildNotificationPlan(state, now, timeLocale)) : [],
  );
  assert.deepEqual(
    notifier.countdown,
    isGranted && activeEvent
      ? buildCountdownNotification(activeEvent, timeLocale)
      : null,
  );
  assert.deepEqual(
    widgetWriter.content,
    buildWidgetContent(state.openEvents, now, timeZone),
  );
  simulation.coverage.add(
    `compared ${notifier.getPendingNotifications().length} notifications`,
  );
}
