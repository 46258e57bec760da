import { NoticeCard } from '../../../../components/common';
import { TextButton } from '../../../../components/ui';
import { faBellSlash, faClock } from '../../../../components/ui/icons';
import { useServices, useStoreValue } from '../../../../contexts';
import { useSystemPageOpener } from '../../../../hooks';

export function NotificationAccessNotice() {
  const { notifier } = useServices();
  const openSystemPage = useSystemPageOpener();
  const access = useStoreValue(state => state.notificationAccess);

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
