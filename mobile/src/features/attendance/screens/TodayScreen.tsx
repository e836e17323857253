export { PendingScreen as TodayScreen } from '../../../shared/navigation/PendingScreen';
