import type { Language } from '@tapak/core/language';
import { hasRole, type Role } from '@tapak/core/rules/scope';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { requireValidInput } from '../input-checks';
import type { Actor } from '../records/sessions';
import { authenticateRequest } from './authenticate';
import { getRequestLanguage } from './language';
import { limitAnonymousRequest } from './rate-limit';
import { readBody, type UploadedFile, type UploadLimits } from './request-body';

/** What a route accepts and returns. The OpenAPI document is generated from these. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'patch' | 'put';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** The JSON body or, with `upload`, the text fields of the multipart body. */
  body?: z.ZodType<Body>;
  upload?: UploadLimits;
  /** The JSON that `handle` returns. With neither this nor `produces`, the response is a 204. */
  result?: z.ZodType<Result>;
  /** The content types of a route whose `handle` writes the response itself. */
  produces?: string[];
}

export interface PublicRouteInput<Params, Query, Body> {
  context: ServerContext;
  params: Params;
  query: Query;
  body: Body;
  files: UploadedFile[];
  /** When the request arrived, before its body was read. */
  now: Date;
  request: Request;
  response: Response;
}

export interface RouteInput<Params, Query, Body> extends PublicRouteInput<Params, Query, Body> {
  actor: Actor;
  /** From `Accept-Language`, else the user's stored language. */
  language: Language;
}

export interface Route extends RouteContract {
  roles: readonly Role[] | 'public';
  serve(context: ServerContext, request: Request, response: Response): Promise<void>;
}

function parseInput<Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value {
  if (!schema) return undefined as Value;
  return requireValidInput(schema, input ?? {});
}

async function readInput<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
  response: Response,
): Promise<Omit<PublicRouteInput<Params, Query, Body>, 'context' | 'now'>> {
  // A malformed id gets the same answer as an id that does not exist.
  const params = contract.params?.safeParse(request.params);
  if (params?.success === false) throw new ApiError('not_found');
  const query = parseInput(contract.query, contract.query && request.query);
  const files = await readBody(request, response, contract.upload);
  const body = parseInput(contract.body, request.body);
  return { params: params?.data as Params, query, body, files, request, response };
}

function sendResult(contract: RouteContract, response: Response, result: unknown): void {
  if (contract.result) response.json(result);
  else if (!contract.produces) response.status(204).end();
}

/** A route for signed-in users who hold, or act in, one of `roles`. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    roles: readonly Role[];
    allowsTemporaryPassword?: true;
    handle(input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  const { handle, allowsTemporaryPassword, ...contract } = definition;
  return {
    ...contract,
    async serve(context, request, response) {
      const now = context.clock.now();
      const actor = await authenticateRequest(context, request, now);
      if (actor.mustChangePassword && !allowsTemporaryPassword) {
        throw new ApiError('password_change_required');
      }
      if (!hasRole(actor, contract.roles)) throw new ApiError('forbidden');

      const input = await readInput(contract, request, response);
      const language = getRequestLanguage(request) ?? actor.language;
      sendResult(contract, response, await handle({ ...input, context, now, actor, language }));
    },
  };
}

/** A route that needs no session. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle(input: PublicRouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  const { handle, ...contract } = definition;
  return {
    ...contract,
    roles: 'public',
    async serve(context, request, response) {
      const now = context.clock.now();
      await limitAnonymousRequest(context, request);
      const input = await readInput(contract, request, response);
      sendResult(contract, response, await handle({ ...input, context, now }));
    },
  };
}
