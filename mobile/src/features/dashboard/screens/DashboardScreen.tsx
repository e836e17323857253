export { PendingScreen as DashboardScreen } from '../../../shared/navigation/PendingScreen';
