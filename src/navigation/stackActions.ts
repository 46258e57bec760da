import { CommonActions, type NavigationState } from '@react-navigation/native';

type StackRoute = NavigationState['routes'][number];
type EventRouteName = 'Timeline' | 'GuidedPrep';

const FORM_ROUTE_NAMES = ['EventEditor', 'Commute', 'RoutineEditor'];
const EDITOR_OPENER_ROUTE_NAMES = ['Templates', 'RoutineList', 'Timeline'];

/** Returns the stack up to its topmost form, so that no input is lost, or Home alone. */
function getBaseRoutes({ routes }: NavigationState): StackRoute[] {
  const formIndex = routes
    .map(({ name }) => FORM_ROUTE_NAMES.includes(name))
    .lastIndexOf(true);
  return routes.slice(0, Math.max(0, formIndex) + 1);
}

function createResetAction(
  routes: { key?: string; name: string; params?: object }[],
) {
  return CommonActions.reset({ index: routes.length - 1, routes });
}

export function isEventRoute(
  route: StackRoute,
  name: EventRouteName,
  eventId: string,
): boolean {
  const { params = {} } = route;
  return (
    route.name === name && 'eventId' in params && params.eventId === eventId
  );
}

/** Returns to Home, or to a form that was interrupted. */
export function createReturnAction(state: NavigationState) {
  return createResetAction(getBaseRoutes(state));
}

/** Opens an event above Home, or above a form that is being edited. */
export function createOpenEventAction(
  state: NavigationState,
  name: EventRouteName,
  eventId: string,
) {
  return createResetAction([
    ...getBaseRoutes(state),
    { name, params: { eventId } },
  ]);
}

/** Removes a route by key, because the stack can change while a save is pending. */
export function createCloseRouteAction(
  { routes }: NavigationState,
  routeKey: string,
) {
  return createResetAction(routes.filter(route => route.key !== routeKey));
}

/** Replaces the editor, and the screen on which the event was picked, by the Timeline. */
export function createShowSavedEventAction(
  { routes }: NavigationState,
  editorKey: string,
  eventId: string,
) {
  return createResetAction(
    routes
      .filter(({ name }) => !EDITOR_OPENER_ROUTE_NAMES.includes(name))
      .map(route =>
        route.key === editorKey
          ? { name: 'Timeline', params: { eventId } }
          : route,
      ),
  );
}
