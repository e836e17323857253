import { en } from './en';
import { id } from './id';

export const dashboardStrings = { en, id };
