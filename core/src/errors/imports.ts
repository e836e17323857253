import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const importErrors = {} as const satisfies ErrorDefinitions;

export const importFieldIssues = {} as const satisfies FieldIssueTexts;
