import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useState } from 'react';
import { ScreenNoticeContext } from '../components/common';
import { useStore } from '../contexts';
import {
  findActiveEvent,
  type EventCollection,
} from '../core/events/eventCollection';
import { useColors } from '../theme';
import { AppNotices } from './AppNotices';
import { ScreenStack } from './ScreenStack';
import type { RouteParams } from './types';
import { useLinkNavigation } from './useLinkNavigation';
import { useNavigationRequests } from './useNavigationRequests';

/** A launch during a run resumes it. */
function createInitialStack(collection: EventCollection): InitialState {
  const activeEvent = findActiveEvent(collection);
  const runRoutes = activeEvent
    ? [{ name: 'GuidedPrep', params: { eventId: activeEvent.id } }]
    : [];
  return { routes: [{ name: 'EventList' }, ...runRoutes] };
}

export function RootNavigator() {
  const store = useStore();
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [initialStack] = useState(() => createInitialStack(store.getState()));
  const [startedEventId, setStartedEventId] = useState<string | null>(null);
  useNavigationRequests(navigationRef, setStartedEventId);
  useLinkNavigation();

  function handleStateChange() {
    if (navigationRef.getCurrentRoute()?.name === 'GuidedPrep') {
      setStartedEventId(null);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialStack}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.screen },
      }}
      onStateChange={handleStateChange}
    >
      <ScreenNoticeContext
        value={<AppNotices startedEventId={startedEventId} />}
      >
        <ScreenStack />
      </ScreenNoticeContext>
    </NavigationContainer>
  );
}
