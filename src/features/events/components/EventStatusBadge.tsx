import { ToneBadge } from '../../../components/ui';
import type { EventStatus } from '../../../core/types';
import type { Tone } from '../../../theme';

const BADGES_BY_STATUS: Record<EventStatus, { text: string; tone: Tone }> = {
  planned: { text: 'Planned', tone: 'accent' },
  active: { text: 'Active', tone: 'filled' },
  done: { text: 'Done', tone: 'green' },
  missed: { text: 'Missed', tone: 'neutral' },
  cancelled: { text: 'Cancelled', tone: 'neutral' },
};

export function EventStatusBadge({ status }: { status: EventStatus }) {
  return <ToneBadge {...BADGES_BY_STATUS[status]} />;
}
