import { en } from './en';
import { id } from './id';

export const applicationStrings = { en, id };
