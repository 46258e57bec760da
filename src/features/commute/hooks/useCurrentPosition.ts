import { useCallback, useEffect, useRef, useState } from 'react';
import { useActions, useServices } from '../../../contexts';
import type { Coordinates } from '../../../core/types';
import { getLookupFailure, type LookupFailure } from '../resolveRoute';

/** Reads the position as soon as isEnabled, so that suggestions can prefer near places. */
export function useCurrentPosition(
  isEnabled: boolean,
  onFailure: (failure: LookupFailure) => void,
) {
  const { locator } = useServices();
  const { requestLocationPermission } = useActions();
  const [position, setPosition] = useState<Coordinates>();
  const hasRequestedRef = useRef(false);

  const readPosition = useCallback(async () => {
    const newPosition = await locator.getCurrentPosition();
    setPosition(newPosition);
    return newPosition;
  }, [locator]);

  useEffect(() => {
    if (isEnabled && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      requestLocationPermission()
        .then(readPosition)
        .catch(error => onFailure(getLookupFailure(error)));
    }
  }, [isEnabled, onFailure, readPosition, requestLocationPermission]);

  return { position, readPosition };
}
