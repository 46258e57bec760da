import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { NotificationPermissionStatus } from '../../services/Notifier';
import { ignoreError } from '../../utils/ignoreError';
import { readSystemSettings } from './systemSettings';

const HAS_REQUESTED_KEY = 'device:hasRequestedNotifications';
const ANDROID_13_API_LEVEL = 33;

export async function getPermissionStatus(
  storage: KeyValueStorage,
): Promise<NotificationPermissionStatus> {
  const { authorizationStatus, canShowReminders } = await readSystemSettings();
  if (canShowReminders) {
    return 'granted';
  }
  // Android 13+ also reports DENIED before the first request.
  if (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    authorizationStatus === AuthorizationStatus.DENIED
  ) {
    const storedItems = await storage.getItems([HAS_REQUESTED_KEY]);
    return storedItems.length > 0 ? 'denied' : 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? 'undetermined'
    : 'denied';
}

export async function requestPermission(
  storage: KeyValueStorage,
): Promise<NotificationPermissionStatus> {
  if (Platform.OS === 'android') {
    // Written first, because closing the dialog triggers a status check. A
    // failed write only causes another request later.
    await storage.setItem(HAS_REQUESTED_KEY, 'true').catch(ignoreError);
  }
  await notifee.requestPermission();
  const { canShowReminders } = await readSystemSettings();
  return canShowReminders ? 'granted' : 'denied';
}
