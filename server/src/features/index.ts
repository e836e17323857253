import type { Feature } from '../feature';
import { applicationsFeature } from './applications';
import { attendanceFeature } from './attendance';
import { authFeature } from './auth';
import { closeOutFeature } from './close-out';
import { dashboardFeature } from './dashboard';
import { healthFeature } from './health';
import { importsFeature } from './imports';
import { mediaFeature } from './media';
import { notificationsFeature } from './notifications';
import { onboardingFeature } from './onboarding';
import { passwordResetFeature } from './password-reset';
import { peopleFeature } from './people';
import { remindersFeature } from './reminders';
import { reportsFeature } from './reports';
import { reviewFeature } from './review';
import { setupFeature } from './setup';
import { tapsFeature } from './taps';

// Express tries routes in this order, so the most frequent come first.
const FEATURES: Feature[] = [
  tapsFeature,
  attendanceFeature,
  closeOutFeature,
  notificationsFeature,
  mediaFeature,
  authFeature,
  healthFeature,
  remindersFeature,
  applicationsFeature,
  dashboardFeature,
  reviewFeature,
  reportsFeature,
  passwordResetFeature,
  onboardingFeature,
  importsFeature,
  setupFeature,
  peopleFeature,
];

export const ROUTES = FEATURES.flatMap((feature) => feature.routes ?? []);
export const JOB_HANDLERS = FEATURES.flatMap((feature) => feature.jobHandlers ?? []);
export const PERIODIC_TASKS = FEATURES.flatMap((feature) => feature.periodicTasks ?? []);
export const CONSTRAINT_ERRORS = Object.fromEntries(
  FEATURES.flatMap((feature) => Object.entries(feature.constraintErrors ?? {})),
);
