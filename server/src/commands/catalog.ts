import type { Database } from '../db/database';
import { runCreateAdminCommand } from './create-admin';
import { runMigrateCommand } from './migrate';
import { runResetAdminCommand } from './reset-admin';
import { runVerifyCommand } from './verify';

export interface Command {
  name: string;
  summary: string;
  options: [syntax: string, description: string][];
  /** Resolves to the exit code. */
  run(db: Database, args: string[]): Promise<number>;
}

export const COMMANDS: Command[] = [
  {
    name: 'migrate',
    summary: 'Apply the pending database migrations',
    options: [],
    run: runMigrateCommand,
  },
  {
    name: 'create-admin',
    summary: 'Create a regency and its first Administrator, with a temporary password',
    options: [
      ['--regency NAME', 'Required. The name without "Kabupaten", such as Lamongan'],
      ['--name NAME', "Required. The Administrator's full name"],
      ['--regency-code CODE', 'The Kemendagri code, such as 35.24'],
      [
        '--timezone ZONE',
        "WIB (the default), WITA or WIT: the default zone of the regency's offices",
      ],
      ['--employee-id ID', 'Generated if omitted'],
      ['--email ADDRESS', 'Lets the Administrator reset the password by mail'],
    ],
    run: runCreateAdminCommand,
  },
  {
    name: 'reset-admin',
    summary: 'Give a locked-out Administrator a new temporary password',
    options: [
      ['--employee-id ID', 'The account. With no option, the Administrators are listed'],
      ['--email ADDRESS', 'Instead of --employee-id'],
    ],
    run: runResetAdminCommand,
  },
  {
    name: 'verify',
    summary: 'Check the hash chains, the stored files and the recaps',
    options: [['--head LENGTH:HASH', 'Also check a head printed on a final report. Repeatable']],
    run: runVerifyCommand,
  },
];

function formatColumns(rows: [string, string][]): string {
  return rows.map(([term, description]) => `  ${term.padEnd(22)}${description}`).join('\n');
}

/** The help for `command`, or the list of commands where it is undefined. */
export function formatUsage(command: Command | undefined): string {
  if (command) {
    const options = formatColumns([...command.options, ['--help', 'Show this help']]);
    return `Usage: npm run tapak -- ${command.name} [OPTIONS]\n\n${command.summary}.\n\n${options}\n`;
  }
  const commands = formatColumns(COMMANDS.map(({ name, summary }) => [name, summary]));
  return `Usage: npm run tapak -- COMMAND [OPTIONS]

${commands}

Every command reads DATABASE_URL. Add --help to a command for its options.
`;
}
