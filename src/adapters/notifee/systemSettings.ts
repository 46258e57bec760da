import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { REMINDER_CHANNEL } from './channels';

interface SystemSettings {
  authorizationStatus: AuthorizationStatus;
  /** False if the app is not authorised or the reminders channel is blocked. */
  canShowReminders: boolean;
  hasExactAlarmAccess: boolean;
}

/** On iOS, Notifee reports the channel as unblocked and exact alarms as enabled. */
export async function readSystemSettings(): Promise<SystemSettings> {
  const [{ authorizationStatus, android }, isChannelBlocked] =
    await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(REMINDER_CHANNEL.id),
    ]);
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return {
    authorizationStatus,
    canShowReminders: isAuthorized && !isChannelBlocked,
    hasExactAlarmAccess: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export async function openNotificationSettings(): Promise<void> {
  // notifee.openNotificationSettings() has no effect on iOS.
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  const { authorizationStatus, canShowReminders } = await readSystemSettings();
  const isOnlyChannelBlocked =
    authorizationStatus === AuthorizationStatus.AUTHORIZED && !canShowReminders;
  return notifee.openNotificationSettings(
    isOnlyChannelBlocked ? REMINDER_CHANNEL.id : undefined,
  );
}
