import { useEffect, useRef, useState } from 'react';
import { useActions, useServices } from '../../../contexts';
import { rejectOnTimeout } from '../../../utils/rejectOnTimeout';
import {
  getLookupFailure,
  resolveRoute,
  type LookupFailure,
  type PlaceInput,
  type RouteLookup,
} from '../resolveRoute';
import { useCurrentPosition } from './useCurrentPosition';
import { useIsOnline } from './useIsOnline';

const LOOKUP_TIMEOUT_MS = 8000;
const OFFLINE_LOOKUP: RouteLookup = { status: 'failed', failure: 'offline' };

export interface RouteInput {
  /** Null for the current location. */
  origin: PlaceInput | null;
  destination: PlaceInput;
}

function isLocationFailure(failure: LookupFailure): boolean {
  return failure === 'locationDenied' || failure === 'locationOff';
}

export function useRouteLookup(initialDestinationText: string) {
  const { device, geocoder } = useServices();
  const { requestLocationPermission } = useActions();
  const isOnline = useIsOnline();
  const [input, setInput] = useState<RouteInput>({
    origin: null,
    destination: { text: initialDestinationText },
  });
  const [lookup, setLookup] = useState<RouteLookup>({ status: 'idle' });
  // The token of the latest lookup. The result of any other is discarded.
  const pendingRequestRef = useRef<symbol | null>(null);
  const { position, readPosition } = useCurrentPosition(
    isOnline === true,
    handleLocationFailure,
  );

  function handleLocationFailure(failure: LookupFailure) {
    if (isLocationFailure(failure)) {
      setInput(current => ({
        ...current,
        origin: current.origin ?? { text: '' },
      }));
      setLookup(current =>
        current.status === 'idle' ? { status: 'failed', failure } : current,
      );
    }
  }

  // A user who leaves the app may allow location, so the next lookup tries it again.
  const hasLocationFailure =
    lookup.status === 'failed' && isLocationFailure(lookup.failure);
  useEffect(() => {
    if (hasLocationFailure) {
      return device.subscribeToForegroundChanges(isInForeground => {
        if (!isInForeground) {
          setInput(current => ({ ...current, origin: null }));
          setLookup({ status: 'idle' });
        }
      });
    }
  }, [device, hasLocationFailure]);

  function changeInput(newInput: RouteInput) {
    pendingRequestRef.current = null;
    setInput(newInput);
    setLookup({ status: 'idle' });
  }

  async function startLookup({ origin, destination }: RouteInput) {
    if (isOnline === false) {
      return;
    }
    const requestToken = Symbol();
    pendingRequestRef.current = requestToken;
    const knownOrigin = origin ?? position;

    async function locateAndResolve(): Promise<RouteLookup> {
      const originInput = knownOrigin ?? (await readPosition());
      if (pendingRequestRef.current === requestToken) {
        setLookup({ status: 'geocoding' });
      }
      return resolveRoute(geocoder, originInput, destination);
    }

    let result: RouteLookup;
    try {
      if (!knownOrigin) {
        setLookup({ status: 'locating' });
        // The timeout starts only after the permission dialog has closed.
        await requestLocationPermission();
      }
      result = await rejectOnTimeout(locateAndResolve(), LOOKUP_TIMEOUT_MS);
    } catch (error) {
      result = { status: 'failed', failure: getLookupFailure(error) };
      handleLocationFailure(result.failure);
    }
    if (pendingRequestRef.current === requestToken) {
      pendingRequestRef.current = null;
      setLookup(result);
    }
  }

  const isBlockedOffline = isOnline === false && lookup.status !== 'resolved';
  return {
    input,
    lookup: isBlockedOffline ? OFFLINE_LOOKUP : lookup,
    position,
    changeInput,
    startLookup,
  };
}
