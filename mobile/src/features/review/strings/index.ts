import { en } from './en';
import { id } from './id';

export const reviewStrings = { en, id };
