import { en } from './en';
import { fieldLabels } from './fieldLabels';
import { id } from './id';

export const peopleStrings = {
  en: { ...en, fields: fieldLabels.en },
  id: { ...id, fields: fieldLabels.id },
};
