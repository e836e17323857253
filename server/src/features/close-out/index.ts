import type { Feature } from '../../feature';
import { runCloseOut } from './service';

export const closeOutFeature: Feature = { periodicTasks: [runCloseOut] };
