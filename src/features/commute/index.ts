export { CommuteScreen } from './screens/CommuteScreen';
