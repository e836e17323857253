import { APP_VERSION_HEADER } from '@tapak/core/api/auth';
import type { RequestHandler } from 'express';
import { ApiError } from '../api-error';

const versionCollator = new Intl.Collator('en', { numeric: true });

/** Refuses phone apps older than `minVersion`. A client that sends no version passes. */
export function createAppVersionCheck(minVersion: string): RequestHandler {
  return (request, _response, next) => {
    const version = request.get(APP_VERSION_HEADER);
    if (version && versionCollator.compare(version, minVersion) < 0) {
      throw new ApiError('app_outdated', { minVersion });
    }
    next();
  };
}
