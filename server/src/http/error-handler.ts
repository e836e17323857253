import { ERRORS, formatError, type ErrorBody } from '@tapak/core/errors/catalog';
import { formatFieldIssue } from '@tapak/core/errors/field-issues';
import type { Language } from '@tapak/core/language';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../api-error';
import { getViolatedConstraint, isDatabaseUnavailable } from '../db/errors';
import { getRequestLanguage } from './language';
import { REQUEST_ID_HEADER } from './request-log';

const MAX_REPORTED_ISSUES = 20;

function toApiError(error: unknown, constraintErrors: Record<string, ApiError>): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws this for a path with invalid percent-encoding.
  if (error instanceof URIError) return new ApiError('not_found');
  if (isDatabaseUnavailable(error)) return new ApiError('unavailable', { retryAfterSeconds: 5 });
  return constraintErrors[getViolatedConstraint(error) ?? ''] ?? new ApiError('server_error');
}

function createErrorBody({ code, details }: ApiError, language: Language): ErrorBody {
  const fields = details.fields
    ?.slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ ...issue, message: formatFieldIssue(issue, language) }));
  const summary = fields?.map((issue) => `${issue.field || 'body'}: ${issue.message}.`).join(' ');
  const message = formatError(code, { summary, ...details }, language);
  return { error: { ...details, fields, code, message } };
}

/** The only place that turns a failure into a response. */
export function createErrorHandler(
  log: Logger,
  constraintErrors: Record<string, ApiError>,
): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error, constraintErrors);
    const { status } = ERRORS[apiError.code];
    if (status >= 500) {
      log.error({ err: error, requestId: response.get(REQUEST_ID_HEADER) }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    if (apiError.code === 'request_timeout') response.set('Connection', 'close');
    response.removeHeader('Content-Disposition');
    response.locals.errorCode = apiError.code;
    response
      .status(status)
      .type('json')
      .json(createErrorBody(apiError, getRequestLanguage(request) ?? 'en'));
  };
}
