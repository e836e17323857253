/** Notifications that open an application. */
export const APPLICATION_NOTIFICATION_KINDS = [
  // To an approver: it has arrived in their queue.
  'application_waiting',
  // To an Administrator: nobody can decide it until an acting approver is named.
  'approver_needed',
  // The rest go to the applicant.
  'application_first_approved',
  'application_rerouted',
  'application_approved',
  'application_rejected',
  'application_cancelled',
  'leave_ended_early',
] as const;

/** Notifications that open one of the reader's days. */
export const DAY_NOTIFICATION_KINDS = [
  'absence',
  'missing_out_tap',
  'tap_disallowed',
  'tap_restored',
] as const;

/** Notifications about a village's office pin. */
export const PIN_NOTIFICATION_KINDS = ['pin_proposed', 'pin_approved', 'pin_rejected'] as const;
