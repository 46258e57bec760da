import { ProgressMessage, StatusMessage } from '../../../components/common';
import { AppButton } from '../../../components/ui';
import {
  faCalendarDays,
  faCalendarXmark,
  faTriangleExclamation,
} from '../../../components/ui/icons';
import type { CalendarState } from '../../../store/state';

export interface NoOffersMessageProps {
  status: CalendarState['status'];
  onRetry(): void;
  onChooseCalendar(): void;
  onOpenSettings(): void;
}

export function NoOffersMessage({
  status,
  onRetry,
  onChooseCalendar,
  onOpenSettings,
}: NoOffersMessageProps) {
  switch (status) {
    case 'loading':
      return <ProgressMessage message="Reading your calendar…" />;
    case 'ready':
      return (
        <StatusMessage
          icon={faCalendarDays}
          title="Nothing in the next 7 days"
          message="Appointments with a start time show up here."
        >
          <AppButton
            label="Choose another calendar"
            variant="secondary"
            onPress={onChooseCalendar}
          />
        </StatusMessage>
      );
    case 'failed':
      return (
        <StatusMessage
          icon={faTriangleExclamation}
          tone="amber"
          title="Couldn't read your calendar"
          message="Your planned events and their reminders are unchanged."
        >
          <AppButton label="Try again" onPress={onRetry} />
        </StatusMessage>
      );
    case 'calendarMissing':
      return (
        <StatusMessage
          icon={faCalendarXmark}
          tone="amber"
          title="That calendar isn't on this phone"
          message="Events you've already imported are still planned."
        >
          <AppButton
            label="Choose another calendar"
            onPress={onChooseCalendar}
          />
        </StatusMessage>
      );
    case 'off':
    case 'permissionDenied':
      return (
        <StatusMessage
          icon={faCalendarXmark}
          title="Calendar sync is off"
          message="Turn it on in Settings to see your appointments."
        >
          <AppButton label="Open Settings" onPress={onOpenSettings} />
        </StatusMessage>
      );
  }
}
