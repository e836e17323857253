import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const setupErrors = {} as const satisfies ErrorDefinitions;

export const setupFieldIssues = {} as const satisfies FieldIssueTexts;
