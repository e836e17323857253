import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const reviewErrors = {} as const satisfies ErrorDefinitions;

export const reviewFieldIssues = {} as const satisfies FieldIssueTexts;
