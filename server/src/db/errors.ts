import pg from 'pg';

const NETWORK_ERROR_CODE = /^E(CONN|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH)/;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQL_STATE = /^(08|53|57)/;
// `pg` gives these errors no code.
const LOST_CONNECTION_MESSAGE = /^Connection terminated|^timeout exceeded|not queryable/;

/** Whether `error` means that PostgreSQL cannot be reached, so that a retry may succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
