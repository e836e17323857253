import { en } from './en';
import { id } from './id';

export const reportStrings = { en, id };
