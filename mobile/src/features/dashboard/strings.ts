import type { Translation } from '../../shared/i18n/translation';

const en = {} as const;

const id: Translation<typeof en> = {};

export const dashboardStrings = { en, id };
