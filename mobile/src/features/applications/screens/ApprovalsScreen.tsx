export { PendingScreen as ApprovalsScreen } from '../../../shared/navigation/PendingScreen';
