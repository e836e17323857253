export { PendingScreen as LeaveListScreen } from '../../../shared/navigation/PendingScreen';
