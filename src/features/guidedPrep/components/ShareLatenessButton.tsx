import { AppButton } from '../../../components/ui';
import { faPaperPlane } from '../../../components/ui/icons';
import { useServices } from '../../../contexts';
import { getProjectedArrivalAt } from '../../../core/guidedPrep/projection';
import { formatClockTime } from '../../../core/time/timeFormat';
import type { PrepEvent } from '../../../core/types';
import {
  useClockValue,
  useLocalClock,
  useSystemPageOpener,
} from '../../../hooks';

export function ShareLatenessButton({ event }: { event: PrepEvent }) {
  const { device } = useServices();
  const openSystemPage = useSystemPageOpener();
  const clock = useLocalClock();
  const arrivalAt = useClockValue(now => getProjectedArrivalAt(event, now));
  const message = `I'm running late. I should be there by ${formatClockTime(arrivalAt, clock, clock.today)}.`;
  return (
    <AppButton
      label="Tell them I'm late"
      icon={faPaperPlane}
      variant="secondary"
      onPress={() => openSystemPage(() => device.shareText(message))}
    />
  );
}
