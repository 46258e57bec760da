import type { ActionContext } from '../createActionContext';
import { createBillingActions } from './billingActions';
import { createCalendarActions } from './calendarActions';
import { createEventActions } from './eventActions';
import { createGuidedPrepActions } from './guidedPrepActions';
import { createLifecycleActions } from './lifecycleActions';
import { createNavigationActions } from './navigationActions';
import { createNotificationActions } from './notificationActions';
import { createRoutineActions } from './routineActions';
import { createSettingsActions } from './settingsActions';

export type StoreActions = ReturnType<typeof createActions>;

export function createActions(context: ActionContext) {
  const notificationActions = createNotificationActions(context);
  const calendarActions = createCalendarActions(context);
  const billingActions = createBillingActions(
    context,
    calendarActions.refreshCalendar,
  );

  function refreshExternalState(): void {
    notificationActions.refreshNotificationAccess();
    billingActions.refreshEntitlement();
    calendarActions.refreshCalendar();
  }

  return {
    ...notificationActions,
    ...calendarActions,
    ...billingActions,
    ...createLifecycleActions(context, refreshExternalState),
    ...createEventActions(
      context,
      notificationActions.requestNotificationPermission,
    ),
    ...createGuidedPrepActions(context),
    ...createRoutineActions(context),
    ...createSettingsActions(context),
    ...createNavigationActions(context),
    requestLocationPermission: () =>
      context.runSystemDialog(() =>
        context.services.locator.requestPermission(),
      ),
  };
}
