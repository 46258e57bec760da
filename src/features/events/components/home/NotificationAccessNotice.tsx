import { useState } from 'react';
import { NoticeCard } from '../../../../components/common';
import { TextButton } from '../../../../components/ui';
import { faBellSlash, faClock } from '../../../../components/ui/icons';
import { useActions, useServices, useStoreValue } from '../../../../contexts';
import { useSystemPageOpener } from '../../../../hooks';

export function NotificationAccessNotice() {
  const { requestNotificationPermission } = useActions();
  const { notifier } = useServices();
  const openSystemPage = useSystemPageOpener();
  const access = useStoreValue(state => state.notificationAccess);
  const hasOpenEvents = useStoreValue(state => state.openEvents.length > 0);
  // Save asks for permission, so this occurs only for events that were stored
  // before this launch, as after a restore from a backup.
  const [hadEventsAtLaunch] = useState(hasOpenEvents);

  if (access?.permissionStatus === 'undetermined' && hadEventsAtLaunch) {
    return (
      <NoticeCard
        icon={faBellSlash}
        tone="amber"
        title="Reminders aren't set up"
        message="Doorby needs your permission to remind you on this phone."
      >
        <TextButton
          label="Turn on reminders"
          onPress={requestNotificationPermission}
        />
      </NoticeCard>
    );
  }
  if (access?.permissionStatus === 'denied') {
    return (
      <NoticeCard
        icon={faBellSlash}
        tone="amber"
        title="Notifications are off"
        message="Doorby can't remind you when to start or leave."
      >
        <TextButton
          label="Open system settings"
          onPress={() =>
            openSystemPage(() => notifier.openNotificationSettings())
          }
        />
      </NoticeCard>
    );
  }
  if (access?.permissionStatus === 'granted' && !access.hasExactAlarms) {
    return (
      <NoticeCard
        icon={faClock}
        tone="amber"
        title="Reminders may be late"
        message="Allow alarms so that they arrive on the minute."
      >
        <TextButton
          label="Allow alarms"
          onPress={() =>
            openSystemPage(() => notifier.openExactAlarmSettings())
          }
        />
      </NoticeCard>
    );
  }
  return null;
}
