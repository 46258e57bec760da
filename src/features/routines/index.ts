export { RoutineEditorScreen } from './screens/RoutineEditorScreen';
export { RoutineListScreen } from './screens/RoutineListScreen';
