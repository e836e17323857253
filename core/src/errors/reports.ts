import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const reportErrors = {} as const satisfies ErrorDefinitions;

export const reportFieldIssues = {} as const satisfies FieldIssueTexts;
