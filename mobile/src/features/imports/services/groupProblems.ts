import type { ImportProblem } from '@tapak/core/api/imports';

interface ProblemGroup extends ImportProblem {
  /** The later rows of the sheet that have the same message. */
  otherRows: number[];
}

export function groupProblems(problems: ImportProblem[]): ProblemGroup[] {
  const groups = new Map<string, ProblemGroup>();
  for (const problem of problems) {
    const key = `${problem.sheet}\n${problem.message}`;
    const group = groups.get(key);
    if (group) group.otherRows.push(problem.row);
    else groups.set(key, { ...problem, otherRows: [] });
  }
  return [...groups.values()];
}

/** `[3, 4, 5, 9]` gives `3–5, 9`. `rows` is in ascending order. */
export function formatRowRanges(rows: number[]): string {
  const firstRows = rows.filter((row, index) => rows[index - 1] !== row - 1);
  const lastRows = rows.filter((row, index) => rows[index + 1] !== row + 1);
  return firstRows
    .map((row, index) => (row === lastRows[index] ? row : `${row}–${lastRows[index]}`))
    .join(', ');
}
