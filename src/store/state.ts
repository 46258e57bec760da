import {
  EMPTY_EVENT_COLLECTION,
  type EventCollection,
} from '../core/events/eventCollection';
import { FREE_ENTITLEMENT } from '../core/pro/entitlement';
import type {
  CalendarItem,
  Entitlement,
  PrepEvent,
  Routine,
  TimeLocale,
  UserSettings,
} from '../core/types';
import type { DeviceCalendar } from '../services/CalendarReader';
import type { NotificationPermissionStatus } from '../services/Notifier';

/** The part of the state that is loaded from storage. */
export interface PersistedState extends EventCollection {
  routines: Routine[];
  settings: UserSettings;
  entitlement: Entitlement;
  /** Keys of invalid or newer records. They are never overwritten. */
  unreadableKeys: string[];
}

interface NotificationAccess {
  permissionStatus: NotificationPermissionStatus;
  hasExactAlarms: boolean;
}

export interface CalendarState {
  status:
    | 'off'
    | 'permissionDenied'
    | 'loading'
    | 'ready'
    | 'failed'
    | 'calendarMissing';
  calendars: DeviceCalendar[];
  items: CalendarItem[];
}

export interface UndoSnapshot {
  /** The event as it was before Done or Skip. */
  event: PrepEvent;
  expiresAt: number;
}

export interface NavigationRequest {
  eventId: string;
  /** "startTime" means that startAt passed while the user was in the app. */
  cause: 'open' | 'startTime';
}

export interface StoreState extends PersistedState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** True while a queued write has failed and awaits a retry. */
  hasWriteFailure: boolean;
  /** When statuses were last reconciled with the clock. */
  reconciledAt: number;
  timeLocale: TimeLocale;
  isPro: boolean;
  /** Null until it has been read from the notifier. */
  notificationAccess: NotificationAccess | null;
  calendar: CalendarState;
  undoSnapshot: UndoSnapshot | null;
  navigationRequest: NavigationRequest | null;
}

export const DEFAULT_SETTINGS: UserSettings = {
  defaultBufferMin: 10,
  calendarSync: false,
  calendarId: null,
  widgetEventId: null,
  acknowledgedUnreadableCount: 0,
};

export const EMPTY_PERSISTED_STATE: PersistedState = {
  ...EMPTY_EVENT_COLLECTION,
  routines: [],
  settings: DEFAULT_SETTINGS,
  entitlement: FREE_ENTITLEMENT,
  unreadableKeys: [],
};

export const CALENDAR_OFF_STATE: CalendarState = {
  status: 'off',
  calendars: [],
  items: [],
};

export function createInitialState(timeLocale: TimeLocale): StoreState {
  return {
    ...EMPTY_PERSISTED_STATE,
    loadStatus: 'loading',
    hasWriteFailure: false,
    reconciledAt: 0,
    timeLocale,
    isPro: false,
    notificationAccess: null,
    calendar: CALENDAR_OFF_STATE,
    undoSnapshot: null,
    navigationRequest: null,
  };
}

/** The setting is kept through a Pro lapse, but has no effect during it. */
export function isCalendarSynced({ isPro, settings }: StoreState): boolean {
  return isPro && settings.calendarSync;
}
