import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const applicationErrors = {} as const satisfies ErrorDefinitions;

export const applicationFieldIssues = {} as const satisfies FieldIssueTexts;
