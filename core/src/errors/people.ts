import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const peopleErrors = {} as const satisfies ErrorDefinitions;

export const peopleFieldIssues = {} as const satisfies FieldIssueTexts;
