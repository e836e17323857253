import { formatFieldIssue, validateInput } from '@tapak/core/errors/field-issues';
import { parseArgs } from 'node:util';
import type { z } from 'zod';

/** Invalid arguments. The command's usage is printed after the message, and the exit code is 2. */
export class UsageError extends Error {}

/** A refusal whose message tells the operator what to do. The exit code is 1. */
export class CommandError extends Error {}

/** Parses `--name VALUE` options, one for each key of `schema`. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const result = validateInput(schema, { ...parseArgs({ args, options }).values });
  if (result.success) return result.value;
  const problems = result.issues.map(
    (issue) => `--${issue.field}: ${formatFieldIssue(issue, 'en')}`,
  );
  throw new UsageError(problems.join('\n'));
}
