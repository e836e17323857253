export { PendingScreen as ManageScreen } from '../../../shared/navigation/PendingScreen';
