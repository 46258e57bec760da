export { CalendarImportScreen } from './screens/CalendarImportScreen';
