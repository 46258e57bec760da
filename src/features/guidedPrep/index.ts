export { GuidedPrepScreen } from './screens/GuidedPrepScreen';
