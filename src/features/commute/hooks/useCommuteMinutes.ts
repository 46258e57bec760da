import { useState } from 'react';
import {
  estimateCommuteMinutes,
  PARKING_MIN,
} from '../../../core/commute/estimate';
import { COMMUTE_LIMIT } from '../../../core/input/limits';
import { validateMinutesInput } from '../../../core/input/parseDuration';
import type { TravelMode } from '../../../core/types';

export type CommuteMinutes = ReturnType<typeof useCommuteMinutes>;

/** Combines the estimate for distanceKm with typed minutes, which take precedence. */
export function useCommuteMinutes(
  distanceKm: number | null,
  initialMode: TravelMode,
) {
  const [mode, setMode] = useState(initialMode);
  const [includesParking, setIncludesParking] = useState(false);
  const [typedText, setTypedText] = useState('');

  function getEstimatedMin(travelMode: TravelMode): number | null {
    const parkingMin =
      includesParking && travelMode === 'drive' ? PARKING_MIN : 0;
    return distanceKm === null
      ? null
      : estimateCommuteMinutes(distanceKm, travelMode) + parkingMin;
  }

  const estimatedMin = getEstimatedMin(mode);
  const isTooFar = (estimatedMin ?? 0) > COMMUTE_LIMIT.max;
  const typedResult =
    typedText.trim() === ''
      ? null
      : validateMinutesInput(typedText, COMMUTE_LIMIT);

  function getUsableMin(): number | null {
    if (typedResult) {
      return typedResult.isValid ? typedResult.minutes : null;
    }
    return isTooFar ? null : estimatedMin;
  }

  return {
    mode,
    isTooFar,
    includesParking,
    typedText,
    typedErrorMessage:
      typedResult?.isValid === false ? typedResult.message : undefined,
    usableMin: getUsableMin(),
    getEstimatedMin,
    setMode,
    setIncludesParking,
    setTypedText,
  };
}
