import {
  AppText,
  Column,
  FieldMessage,
  Row,
  useAnnouncement,
  ValueChip,
} from '../../../components/ui';
import { formatDistance } from '../../../core/commute/distance';
import { PARKING_MIN } from '../../../core/commute/estimate';
import { COMMUTE_LIMIT } from '../../../core/input/limits';
import { useIsLargeText } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { CommuteMinutes } from '../hooks/useCommuteMinutes';
import type { ResolvedRoute } from '../resolveRoute';

interface EstimateSummaryProps {
  route: ResolvedRoute;
  minutes: CommuteMinutes;
  regionCode: string;
}

function formatRoute(
  { originLabel, destination, distanceKm }: ResolvedRoute,
  regionCode: string,
): string {
  const originText = originLabel ? ` from ${originLabel}` : '';
  const destinationText = destination.isApproximate
    ? `the centre of ${destination.label}`
    : destination.label;
  return `${formatDistance(distanceKm, regionCode)}${originText} to ${destinationText}`;
}

export function EstimateSummary({
  route,
  minutes,
  regionCode,
}: EstimateSummaryProps) {
  const isLargeText = useIsLargeText();
  const estimatedMin = minutes.getEstimatedMin(minutes.mode) ?? 0;
  const { isTooFar } = minutes;
  const color = isTooFar ? 'amber' : 'accent';
  const routeText = formatRoute(route, regionCode);
  useAnnouncement(`${formatCount(estimatedMin, 'minute')}, ${routeText}`);

  return (
    <Column gap="s" align="center">
      <Row accessible gap="s" align="baseline" justify="center" canWrap>
        <AppText variant={isLargeText ? 'hero' : 'display'} color={color}>
          {estimatedMin}
        </AppText>
        <AppText variant="subheading" color={color}>
          min
        </AppText>
      </Row>
      <AppText variant="label" align="center">
        {routeText}
      </AppText>
      {isTooFar ? (
        <FieldMessage
          color="amber"
          message={`Too far to use: a commute can be up to ${COMMUTE_LIMIT.max} min. Check the place, or pick a faster way.`}
        />
      ) : (
        <AppText variant="detail" color="textSecondary" align="center">
          An estimate from distance. It doesn't know about traffic, timetables
          or parking.
        </AppText>
      )}
      {minutes.mode === 'drive' && (!isTooFar || minutes.includesParking) && (
        <ValueChip
          role="checkbox"
          showsCheckmark
          text={`+${PARKING_MIN} min to park`}
          isChecked={minutes.includesParking}
          onPress={() => minutes.setIncludesParking(!minutes.includesParking)}
        />
      )}
    </Column>
  );
}
