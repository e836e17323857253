import { hash, verify } from '@node-rs/argon2';
import { DAY_MS } from '@tapak/core/time';
import { dictionary } from '@zxcvbn-ts/language-common';
import { randomInt } from 'node:crypto';
import { createFieldError } from '../api-error';
import type { Transaction } from '../context';
import { endUserSessions } from './sessions';

const TEMPORARY_PASSWORD_LIFETIME_MS = 14 * DAY_MS;
const TEMPORARY_PASSWORD_LENGTH = 10;
// Leaves out the characters that are confused on paper: i, l, o, 0 and 1.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
// The library's list is mostly English. These words are refused with any digits after them.
const COMMON_PATTERN =
  /^(tapak|tapakdesa|desa|kades|sekdes|kepaladesa|perangkat|perangkatdesa|absen|absensi|admin|password|katasandi|sandi|rahasia|bismillah|alhamdulillah|indonesia|merdeka|sayang|sayangku)\d*$/;
const REPEATED_PATTERN = /^(.{1,4})\1+$/;

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, 2 passes, 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes equally long for a null `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Hashes a password that a user chose, or refuses the field `newPassword` if it is common. */
export function hashChosenPassword(newPassword: string): Promise<string> {
  const text = newPassword.toLowerCase().replace(/\s/g, '');
  if (
    !text ||
    COMMON_PASSWORDS.has(text) ||
    COMMON_PATTERN.test(text) ||
    REPEATED_PATTERN.test(text)
  ) {
    throw createFieldError('newPassword', 'common_password');
  }
  return hashPassword(newPassword);
}

export interface StoredPassword {
  passwordHash: string;
  /** Null for a password that its user chose. */
  expiresAt: Date | null;
}

export interface TemporaryPassword extends StoredPassword {
  password: string;
  expiresAt: Date;
}

export async function createTemporaryPassword(now: Date): Promise<TemporaryPassword> {
  const password = Array.from({ length: TEMPORARY_PASSWORD_LENGTH }, () =>
    TEMPORARY_PASSWORD_ALPHABET.charAt(randomInt(TEMPORARY_PASSWORD_ALPHABET.length)),
  ).join('');
  const expiresAt = new Date(now.getTime() + TEMPORARY_PASSWORD_LIFETIME_MS);
  return { password, passwordHash: await hashPassword(password), expiresAt };
}

/** Replaces the password and ends the user's sessions, except that of `keptToken`. */
export async function replacePassword(
  tx: Transaction,
  userId: string,
  password: StoredPassword,
  keptToken?: string,
): Promise<void> {
  await tx.query('UPDATE users SET password_hash = $2, password_expires_at = $3 WHERE id = $1', [
    userId,
    password.passwordHash,
    password.expiresAt,
  ]);
  await endUserSessions(tx, userId, keptToken);
}
