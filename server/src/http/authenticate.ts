import type { Request } from 'express';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { findSessionActor, type Actor } from '../records/sessions';
import { limitAnonymousRequest, limitUserRequest } from './rate-limit';

/** The token in the `Authorization` header, or an empty string if there is none. */
export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function authenticateRequest(
  context: ServerContext,
  request: Request,
  now: Date,
): Promise<Actor> {
  const actor = await findSessionActor(context.db, getBearerToken(request), now);
  if (!actor) {
    await limitAnonymousRequest(context, request);
    throw new ApiError('session_ended');
  }
  await limitUserRequest(context, actor.id);
  return actor;
}
