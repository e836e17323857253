import pg from 'pg';
import { COMMANDS, formatUsage, type Command } from './commands/catalog';
import { CommandError, UsageError } from './commands/options';
import { readDatabaseUrl, SettingsError } from './config';
import { openDatabase } from './db/database';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;
const UNDEFINED_OBJECT_SQL_STATES = ['42P01', '42883'];

async function runCommand(command: Command, args: string[]): Promise<number> {
  const db = openDatabase(readDatabaseUrl(process.env));
  try {
    await db.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
      throw new CommandError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
    return await command.run(db, args);
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      UNDEFINED_OBJECT_SQL_STATES.includes(error.code ?? '')
    ) {
      throw new CommandError(`The database is not migrated (${error.message}). Run migrate first.`);
    }
    throw error;
  } finally {
    await db.close();
  }
}

function isUsageError(error: unknown): error is Error {
  const { code = '' } = error as NodeJS.ErrnoException;
  return error instanceof UsageError || code.startsWith('ERR_PARSE_ARGS');
}

async function dispatchCommand([name, ...args]: string[]): Promise<number> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (name === 'help' || [name, ...args].some((arg) => arg === '--help' || arg === '-h')) {
    process.stdout.write(formatUsage(command));
    return 0;
  }

  try {
    if (!command) throw new UsageError(name ? `Unknown command: ${name}` : 'No command given');
    return await runCommand(command, args);
  } catch (error) {
    if (isUsageError(error)) {
      process.stderr.write(`${error.message}\n\n${formatUsage(command)}`);
      return USAGE_EXIT_CODE;
    }
    if (!(error instanceof CommandError || error instanceof SettingsError)) throw error;
    process.stderr.write(`${error.message}\n`);
    return FAILURE_EXIT_CODE;
  }
}

process.exitCode = await dispatchCommand(process.argv.slice(2));
