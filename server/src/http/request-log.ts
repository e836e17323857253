import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route's pattern and never the URL, whose query can hold a person's name. */
export function createRequestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      log.info(
        {
          requestId,
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : 'aborted',
          errorCode: response.locals.errorCode,
          durationMs: Math.round(performance.now() - startedAt),
        },
        'request',
      );
    });
    next();
  };
}
