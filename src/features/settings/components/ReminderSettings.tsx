import { TitledSection } from '../../../components/common';
import {
  DisclosureIcon,
  ListRow,
  RowPanel,
  ToneBadge,
} from '../../../components/ui';
import {
  useActions,
  useServices,
  useStoreValue,
  useToast,
} from '../../../contexts';
import { useSystemPageOpener } from '../../../hooks';
import {
  TEST_REMINDER_DELAY_SECONDS,
  type TestReminderResult,
} from '../../../store/actions/notificationActions';

const BADGES_BY_STATUS = {
  granted: { text: 'Allowed', tone: 'green' },
  denied: { text: 'Off', tone: 'red' },
  undetermined: { text: 'Not set up', tone: 'neutral' },
} as const;

const TEST_RESULT_MESSAGES: Record<TestReminderResult, string> = {
  scheduled: `It arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds. Lock your phone to hear it.`,
  denied: 'Turn notifications on first.',
  failed: "Couldn't send the test reminder. Please try again.",
};

export function ReminderSettings() {
  const { requestNotificationPermission, sendTestReminder } = useActions();
  const { notifier } = useServices();
  const openSystemPage = useSystemPageOpener();
  const showToast = useToast();
  const access = useStoreValue(state => state.notificationAccess);
  const permissionStatus = access?.permissionStatus ?? 'undetermined';

  function handleNotificationsPress() {
    if (permissionStatus === 'undetermined') {
      requestNotificationPermission();
    } else {
      openSystemPage(() => notifier.openNotificationSettings());
    }
  }

  async function handleTestPress() {
    showToast(TEST_RESULT_MESSAGES[await sendTestReminder()]);
  }

  return (
    <TitledSection title="Reminders">
      <RowPanel>
        <ListRow
          title="Notifications"
          trailing={<ToneBadge {...BADGES_BY_STATUS[permissionStatus]} />}
          onPress={handleNotificationsPress}
        />
        {access?.hasExactAlarms === false && (
          <ListRow
            title="Alarms"
            subtitle="Reminders may be late"
            trailing={<ToneBadge text="Off" tone="amber" />}
            onPress={() =>
              openSystemPage(() => notifier.openExactAlarmSettings())
            }
          />
        )}
        <ListRow
          title="Send a test reminder"
          trailing={<DisclosureIcon />}
          onPress={handleTestPress}
        />
      </RowPanel>
    </TitledSection>
  );
}
