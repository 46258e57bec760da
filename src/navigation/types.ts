import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EventDraft } from '../core/drafts/eventDraft';
import type { RoutineDraft } from '../core/drafts/routineDraft';
import type { CommuteSelection } from '../core/types';

export type PaywallReason =
  'eventCap' | 'template' | 'routine' | 'calendar' | 'upgrade';

export type RouteParams = {
  EventList: undefined;
  Templates: undefined;
  /** Commute returns its result in commuteSelection. */
  EventEditor: { draft: EventDraft; commuteSelection?: CommuteSelection };
  Commute: Omit<CommuteSelection, 'commuteMin'>;
  Timeline: { eventId: string };
  /** Shows "Time to leave" once the event is done. */
  GuidedPrep: { eventId: string };
  RoutineList: undefined;
  RoutineEditor: { draft: RoutineDraft };
  CalendarImport: undefined;
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Legal: { documentName: 'privacy' | 'terms' };
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export type ScreenProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;
