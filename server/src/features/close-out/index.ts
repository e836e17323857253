import type { Feature } from '../../feature';
import { settlementJobHandler } from '../../records/settlement/request-settlement';
import { runCloseOut } from './service';

export const closeOutFeature: Feature = {
  jobHandlers: [settlementJobHandler],
  periodicTasks: [runCloseOut],
};
