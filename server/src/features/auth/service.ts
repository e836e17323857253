import type { LoginRequest, PasswordChange, Session } from '@tapak/core/api/auth';
import { ApiError, createFieldError } from '../../api-error';
import { runTransaction, type ServerContext } from '../../context';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../../http/rate-limit';
import { computeSha256 } from '../../records/digest';
import { hashChosenPassword, replacePassword, verifyPassword } from '../../records/passwords';
import { endSession, findSessionActor, startSession } from '../../records/sessions';
import { settleUsers } from '../../records/settlement/settle';
import {
  findCredentials,
  insertKnownInstall,
  lockUnchangedPassword,
  markFirstSignIn,
  readPasswordHash,
} from './queries';

const PASSWORD_ATTEMPTS: RateLimit = { name: 'password', maxCount: 8, windowSeconds: 300 };

/** Counts the attempt before checking it, so that parallel guesses are limited too. */
async function attemptPassword(
  { db }: ServerContext,
  limitKey: string,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  // A reset replaces the hash, so guesses at the old password do not delay the new one.
  const key = `${limitKey} hash ${passwordHash}`;
  await consumeRateLimit(db, PASSWORD_ATTEMPTS, key);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) await resetRateLimit(db, PASSWORD_ATTEMPTS, key);
  return isCorrect;
}

/** Starts a session, and ends that of `client.token` if the request came with one. */
export async function signIn(
  context: ServerContext,
  request: LoginRequest,
  client: { address: string; token: string },
): Promise<Session> {
  const identifier = request.employeeId ?? request.email ?? '';
  const installHash = request.installId ? computeSha256(request.installId) : null;
  const credentials = await findCredentials(
    context.db,
    identifier,
    installHash,
    context.clock.now(),
  );

  // A colleague shares the address but not the owner's installation, so cannot lock the owner out.
  const source = credentials?.isKnownInstall
    ? `install ${request.installId}`
    : `address ${client.address}`;
  const limitKey = `${source} account ${credentials?.userId ?? identifier.toLowerCase()}`;
  const isCorrect = await attemptPassword(
    context,
    limitKey,
    credentials?.passwordHash ?? null,
    request.password,
  );
  if (!credentials || !isCorrect) throw new ApiError('incorrect_credentials');
  if (!credentials.active) throw new ApiError('account_disabled');
  if (credentials.isPasswordExpired) throw new ApiError('temporary_password_expired');

  const { userId, passwordHash } = credentials;
  return runTransaction(context, async (tx) => {
    if (!(await lockUnchangedPassword(tx, userId, passwordHash)))
      throw new ApiError('incorrect_credentials');
    if (installHash) await insertKnownInstall(tx, userId, installHash);
    // Absences can begin on the day after the first sign-in, so that sign-in is a fact.
    if (await markFirstSignIn(tx, userId)) await settleUsers(tx, [userId]);

    if (client.token) await endSession(tx, client.token);
    const token = await startSession(tx, userId);
    const user = await findSessionActor(tx, token, tx.now());
    if (!user) throw new ApiError('account_disabled');
    return { token, user };
  });
}

/** Ends every session of the user except that of `token`. */
export async function changePassword(
  context: ServerContext,
  userId: string,
  token: string,
  change: PasswordChange,
): Promise<void> {
  const currentHash = await readPasswordHash(context.db, userId);
  if (!(await attemptPassword(context, `session ${token}`, currentHash, change.currentPassword))) {
    throw createFieldError('currentPassword', 'incorrect_password');
  }
  const passwordHash = await hashChosenPassword(change.newPassword);
  await runTransaction(context, async (tx) => {
    if (!(await lockUnchangedPassword(tx, userId, currentHash))) throw new ApiError('conflict');
    await replacePassword(tx, userId, { passwordHash, expiresAt: null }, token);
  });
}
