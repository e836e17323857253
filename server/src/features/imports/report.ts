import {
  MAX_LISTED_ROW_COUNT,
  type ImportEntry,
  type ImportOutcome,
  type ImportProblem,
  type ImportResult,
  type RowLocation,
} from '@tapak/core/api/imports';
import { fillTemplate, type Language, type LocalizedText } from '@tapak/core/language';
import { NOTES, type NoteCode } from './texts/notes';
import { PROBLEMS, type ProblemCode } from './texts/problems';

type TextParams = Record<string, string | number | LocalizedText>;

/** How the preview names a row. */
export interface RowSummary {
  location: RowLocation;
  title: string;
  subtitle: string;
}

const MAX_PARAM_LENGTH = 160;
const MAX_NOTICE_ITEM_COUNT = 20;

/** Thrown while reading one row. `ImportReport.attemptRow` records it. */
export class RowError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly params: TextParams = {},
  ) {
    super(`The row is invalid: ${code}`);
  }
}

export function formatLocation({ sheet, row }: RowLocation): string {
  return sheet ? `${row} (${sheet})` : String(row);
}

export function formatNotice(code: NoteCode, items: string[], language: Language): string {
  const ellipsis = items.length > MAX_NOTICE_ITEM_COUNT ? ', …' : '';
  const list = items.slice(0, MAX_NOTICE_ITEM_COUNT).join(', ') + ellipsis;
  return fillTemplate(NOTES[code][language], { list });
}

/** Collects the outcomes and problems of one file, in the language of the request. */
export class ImportReport {
  needsVillage = false;
  readonly createdNames: string[] = [];
  private readonly counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  private readonly entries: ImportEntry[] = [];
  private readonly problems: ImportProblem[] = [];
  private readonly invalidRows = new Set<RowLocation>();
  private readonly noticeItems = new Map<NoteCode, Set<string>>();

  constructor(readonly language: Language) {}

  private formatText(text: LocalizedText, params: TextParams): string {
    const values = Object.entries(params).map(([name, param]) => {
      const value = typeof param === 'object' ? param[this.language] : String(param);
      return [
        name,
        value.length > MAX_PARAM_LENGTH ? `${value.slice(0, MAX_PARAM_LENGTH)}…` : value,
      ];
    });
    return fillTemplate(text[this.language], Object.fromEntries(values));
  }

  formatNote(code: NoteCode, params: TextParams = {}): string {
    return this.formatText(NOTES[code], params);
  }

  formatChange(
    label: LocalizedText,
    before: string | number | null,
    after: string | number,
  ): string {
    return `${label[this.language]}: ${before === null ? '' : `${before} → `}${after}`;
  }

  addProblem(location: RowLocation, code: ProblemCode, params: TextParams = {}): void {
    this.invalidRows.add(location);
    this.problems.push({ ...location, message: this.formatText(PROBLEMS[code], params) });
  }

  hasProblem(location?: RowLocation): boolean {
    return location ? this.invalidRows.has(location) : this.problems.length > 0;
  }

  /** Returns the result of `read`, or records the `RowError` that it throws. */
  attemptRow<Value>(location: RowLocation, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.addProblem(location, error.code, error.params);
      return undefined;
    }
  }

  addEntry(outcome: ImportOutcome, summary: RowSummary, details: string[] = []): void {
    this.counts[outcome] += 1;
    const { location, title, subtitle } = summary;
    if (outcome === 'created') this.createdNames.push(`${title} · ${subtitle}`);
    if (this.counts[outcome] > MAX_LISTED_ROW_COUNT) return;
    this.entries.push({ ...location, outcome, title, subtitle, details });
  }

  addSkip(summary: RowSummary, reason: NoteCode, params?: TextParams): void {
    this.addEntry('skipped', summary, [this.formatNote(reason, params)]);
  }

  addNoticeItem(code: NoteCode, item: string): void {
    this.noticeItems.set(code, (this.noticeItems.get(code) ?? new Set<string>()).add(item));
  }

  toResult(): ImportResult {
    const compareRows = (first: RowLocation, second: RowLocation): number =>
      (first.sheet ?? '').localeCompare(second.sheet ?? '') || first.row - second.row;
    return {
      committed: false,
      ...this.counts,
      problemCount: this.problems.length,
      problems: this.problems.sort(compareRows).slice(0, MAX_LISTED_ROW_COUNT),
      entries: this.entries.sort(compareRows),
      notices: [...this.noticeItems].map(([code, items]) =>
        formatNotice(code, [...items], this.language),
      ),
      needsVillage: this.needsVillage,
    };
  }
}
