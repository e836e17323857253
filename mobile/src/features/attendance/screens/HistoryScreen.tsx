export { PendingScreen as HistoryScreen } from '../../../shared/navigation/PendingScreen';
