import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStoreValue } from '../contexts';
import { findEvent } from '../core/events/eventCollection';
import type { PrepEvent } from '../core/types';
import { createReturnAction } from '../navigation/stackActions';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns the event of a screen. If it is deleted or canDisplay rejects it, closes
 * the screen and returns the last displayed version for the exit transition.
 */
export function useScreenEvent(
  eventId: string,
  canDisplay: (event: PrepEvent) => boolean = () => true,
): PrepEvent | undefined {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const storedEvent = useStoreValue(state => findEvent(state, eventId));
  const event =
    storedEvent && canDisplay(storedEvent) ? storedEvent : undefined;

  const [displayedEvent, setDisplayedEvent] = useState(event);
  if (event && event !== displayedEvent) {
    setDisplayedEvent(event);
  }

  useEffect(() => {
    if (!event && isFocused) {
      navigation.dispatch(createReturnAction);
    }
  }, [event, isFocused, navigation]);

  return event ?? displayedEvent;
}
