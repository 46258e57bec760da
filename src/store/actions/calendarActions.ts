import {
  acknowledgeCalendarChange,
  applyCalendarMove,
  type CalendarChange,
  type MovedItemChange,
} from '../../core/calendar/changes';
import { DAY_MS } from '../../core/time/units';
import type { PrepEvent } from '../../core/types';
import { ignoreError } from '../../utils/ignoreError';
import { rejectOnTimeout } from '../../utils/rejectOnTimeout';
import { commitEvents, commitSettings } from '../commits';
import type { ActionContext } from '../createActionContext';
import {
  CALENDAR_OFF_STATE,
  isCalendarSynced,
  type CalendarState,
} from '../state';

// Wider than the 7 days of offers, so that an item that moved out of them is
// reported as moved and not as removed.
const READ_WINDOW_PAST_MS = 7 * DAY_MS;
const READ_WINDOW_FUTURE_MS = 60 * DAY_MS;
const READ_TIMEOUT_MS = 15_000;

export function createCalendarActions(context: ActionContext) {
  const { getState, setState, getCurrentTime, runSystemDialog } = context;
  const { calendarReader } = context.services;
  let latestRequestId = 0;

  async function readCalendar(
    calendarId: string | null,
  ): Promise<CalendarState> {
    if (!(await calendarReader.hasPermission())) {
      return { ...CALENDAR_OFF_STATE, status: 'permissionDenied' };
    }
    const calendars = await calendarReader.getCalendars();
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (!calendar) {
      return { status: 'calendarMissing', calendars, items: [] };
    }
    const now = getCurrentTime();
    const items = await calendarReader
      .getItems(
        calendar.id,
        now - READ_WINDOW_PAST_MS,
        now + READ_WINDOW_FUTURE_MS,
      )
      .catch(() => null);
    return {
      status: items ? 'ready' : 'failed',
      calendars,
      items: items ?? [],
    };
  }

  function setCalendarStatus(status: CalendarState['status']): void {
    setState({ calendar: { ...getState().calendar, status, items: [] } });
  }

  async function clearOutdatedDenial(): Promise<void> {
    if (
      getState().calendar.status === 'permissionDenied' &&
      (await calendarReader.hasPermission())
    ) {
      setCalendarStatus('off');
    }
  }

  async function refreshCalendar(): Promise<void> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    const { settings } = getState();
    if (!isCalendarSynced(getState())) {
      await clearOutdatedDenial().catch(ignoreError);
      return;
    }
    if (getState().calendar.status !== 'ready') {
      setCalendarStatus('loading');
    }
    const calendar = await rejectOnTimeout(
      readCalendar(settings.calendarId),
      READ_TIMEOUT_MS,
    ).catch(() => null);
    if (requestId !== latestRequestId || !isCalendarSynced(getState())) {
      return;
    }
    if (!calendar) {
      setCalendarStatus('failed');
      return;
    }
    setState({ calendar });
    if (calendar.status === 'permissionDenied') {
      commitSettings(context, { calendarSync: false });
    } else if (settings.calendarId === null && calendar.calendars.length > 0) {
      await selectCalendar(calendar.calendars[0].id);
    }
  }

  function selectCalendar(calendarId: string): Promise<void> {
    setCalendarStatus('loading');
    commitSettings(context, { calendarId });
    return refreshCalendar();
  }

  async function enableCalendarSync(): Promise<void> {
    const isGranted = await runSystemDialog(() =>
      calendarReader.requestPermission(),
    ).catch(() => false);
    if (!isGranted) {
      setCalendarStatus('permissionDenied');
      return;
    }
    commitSettings(context, { calendarSync: true });
    await refreshCalendar();
  }

  function disableCalendarSync(): void {
    commitSettings(context, { calendarSync: false });
    setState({ calendar: CALENDAR_OFF_STATE });
  }

  /** Ignores a stale change, whose copy of the event would overwrite a newer one. */
  function commitCalendarChange(
    change: CalendarChange,
    changedEvent: PrepEvent,
  ): void {
    if (getState().openEvents.includes(change.event)) {
      commitEvents(context, [changedEvent]);
    }
  }

  return {
    refreshCalendar,
    selectCalendar,
    enableCalendarSync,
    disableCalendarSync,
    acceptCalendarMove: (change: MovedItemChange) =>
      commitCalendarChange(change, applyCalendarMove(change, getCurrentTime())),
    dismissCalendarChange: (change: CalendarChange) =>
      commitCalendarChange(
        change,
        acknowledgeCalendarChange(change, getCurrentTime()),
      ),
  };
}
