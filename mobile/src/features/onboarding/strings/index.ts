import { en } from './en';
import { id } from './id';

export const onboardingStrings = { en, id };
