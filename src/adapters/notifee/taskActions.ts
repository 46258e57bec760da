import type {
  AndroidAction,
  IOSNotificationCategory,
} from '@notifee/react-native';

const TASK_ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'extend', title: '+2 min' },
] as const;

type TaskActionId = (typeof TASK_ACTIONS)[number]['id'];

// Without launchActivity, the background handler runs and the app stays closed.
export const ANDROID_TASK_ACTIONS: AndroidAction[] = TASK_ACTIONS.map(
  ({ id, title }) => ({ title, pressAction: { id } }),
);

// React Native starts with the scene, and a background action connects none.
export const IOS_TASK_CATEGORY: IOSNotificationCategory = {
  id: 'task',
  actions: TASK_ACTIONS.map(action => ({ ...action, foreground: true })),
};

export function isTaskActionId(actionId: string): actionId is TaskActionId {
  return TASK_ACTIONS.some(action => action.id === actionId);
}
