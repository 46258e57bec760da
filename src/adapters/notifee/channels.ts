import {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from '@notifee/react-native';

// Android keeps the sound and importance with which a channel was first
// created, so a change to either needs a new id.

export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  description: 'When to start, move on and leave',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'countdown',
  name: 'Countdown',
  description: 'Time left for the current task while you get ready',
  // The lock screen can hide a channel whose importance is LOW. This one is
  // silent because it has no sound.
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  badge: false,
  lights: false,
  vibration: false,
};
