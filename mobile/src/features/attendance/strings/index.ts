import { en } from './en';
import { id } from './id';

export const attendanceStrings = { en, id };
