import { en } from './en';
import { id } from './id';

export const importStrings = { en, id };
