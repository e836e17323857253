import type { Language } from '@tapak/core/language';
import { createInstance, type i18n as Translator, type ResourceLanguage } from 'i18next';
import { applicationStrings } from '../features/applications/strings';
import { attendanceStrings } from '../features/attendance/strings';
import { authStrings } from '../features/auth/strings';
import { dashboardStrings } from '../features/dashboard/strings';
import { importStrings } from '../features/imports/strings';
import { notificationStrings } from '../features/notifications/strings';
import { onboardingStrings } from '../features/onboarding/strings';
import { passwordResetStrings } from '../features/password-reset/strings';
import { peopleStrings } from '../features/people/strings';
import { profileStrings } from '../features/profile/strings';
import { reminderStrings } from '../features/reminders/strings';
import { reportStrings } from '../features/reports/strings';
import { reviewStrings } from '../features/review/strings';
import { setupStrings } from '../features/setup/strings';
import type { Ports } from '../ports';
import { commonStrings } from '../shared/i18n/commonStrings';

const NAMESPACES = {
  applications: applicationStrings,
  attendance: attendanceStrings,
  auth: authStrings,
  common: commonStrings,
  dashboard: dashboardStrings,
  imports: importStrings,
  notifications: notificationStrings,
  onboarding: onboardingStrings,
  passwordReset: passwordResetStrings,
  people: peopleStrings,
  profile: profileStrings,
  reminders: reminderStrings,
  reports: reportStrings,
  review: reviewStrings,
  setup: setupStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function collectResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, strings]) => [name, strings[language]]),
  );
}

export function createTranslator(
  language: Language,
  reportError: Ports['reportError'],
): Translator {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { en: collectResources('en'), id: collectResources('id') },
    initAsync: false,
    // i18next calls `missingKeyHandler` only with `saveMissing`.
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) =>
      reportError(new Error(`Missing translation for key "${namespace}:${key}"`)),
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
