export { EventEditorScreen } from './screens/EventEditorScreen';
export { EventListScreen } from './screens/EventListScreen';
export { TimelineScreen } from './screens/TimelineScreen';
