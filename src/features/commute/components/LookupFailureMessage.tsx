import { NoticeCard } from '../../../components/common';
import {
  TextButton,
  useAnnouncement,
  type IconDefinition,
} from '../../../components/ui';
import {
  faClock,
  faLocationCrosshairs,
  faMagnifyingGlass,
  faTriangleExclamation,
  faWifi,
} from '../../../components/ui/icons';
import type { LookupFailure } from '../resolveRoute';

const FAILURE_TITLE = "Couldn't estimate — enter minutes";

const DISPLAY_BY_FAILURE: Record<
  LookupFailure,
  { icon: IconDefinition; message: string }
> = {
  offline: { icon: faWifi, message: "You're offline." },
  locationDenied: {
    icon: faLocationCrosshairs,
    message:
      "Doorby isn't allowed to use your location. You can also type where you start from.",
  },
  locationOff: {
    icon: faLocationCrosshairs,
    message:
      'Location is off on this phone. You can also type where you start from.',
  },
  originNotFound: {
    icon: faMagnifyingGlass,
    message: 'No match for your starting point. Try adding the town.',
  },
  destinationNotFound: {
    icon: faMagnifyingGlass,
    message: 'No match for that place. Try adding the town.',
  },
  timeout: { icon: faClock, message: 'The lookup took too long.' },
  lookupFailed: {
    icon: faTriangleExclamation,
    message: "Your phone couldn't look that up.",
  },
};

interface LookupFailureMessageProps {
  failure: LookupFailure;
  onRetry(): void;
  onOpenSettings(): void;
}

export function LookupFailureMessage({
  failure,
  onRetry,
  onOpenSettings,
}: LookupFailureMessageProps) {
  const { icon, message } = DISPLAY_BY_FAILURE[failure];
  useAnnouncement(`${FAILURE_TITLE}. ${message}`);

  function renderAction() {
    if (failure === 'locationDenied') {
      return (
        <TextButton label="Open system settings" onPress={onOpenSettings} />
      );
    }
    const canRetry = failure === 'timeout' || failure === 'lookupFailed';
    return canRetry && <TextButton label="Try again" onPress={onRetry} />;
  }

  return (
    <NoticeCard
      icon={icon}
      tone="amber"
      title={FAILURE_TITLE}
      message={message}
    >
      {renderAction()}
    </NoticeCard>
  );
}
