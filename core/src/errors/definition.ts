import type { LocalizedText } from '../language';

/** An error's HTTP status and its user-facing text. Placeholders name keys of its details. */
interface ErrorDefinition extends LocalizedText {
  status: number;
}

export type ErrorDefinitions = Record<string, ErrorDefinition>;

/** User-facing texts of problems with a single input field. */
export type FieldIssueTexts = Record<string, LocalizedText>;
