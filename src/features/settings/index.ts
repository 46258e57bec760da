export { LegalScreen } from './screens/LegalScreen';
export { SettingsScreen } from './screens/SettingsScreen';
