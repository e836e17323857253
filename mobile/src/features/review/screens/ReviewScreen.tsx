export { PendingScreen as ReviewScreen } from '../../../shared/navigation/PendingScreen';
