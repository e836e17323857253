export { PendingScreen as ReportsScreen } from '../../../shared/navigation/PendingScreen';
