import express, { type Router } from 'express';
import { ApiError } from '../api-error';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_PATHS = ['/_expo', '/assets'];

/** Serves an Expo web export. Every other path gets `index.html`, so screen addresses reload. */
export function createStaticApp(directory: string): Router {
  const router = express.Router();
  for (const path of HASHED_PATHS) {
    const serveFile = express.static(`${directory}${path}`, {
      setHeaders: (response) =>
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
    });
    router.use(path, serveFile, (_request, _response, next) => next('router'));
  }
  router.use(express.static(directory, { index: false, redirect: false }));
  router.get('/{*screenPath}', (_request, response, next) => {
    response.sendFile('index.html', { root: directory }, (error) => {
      if (error) next(new ApiError('not_found'));
    });
  });
  return router;
}
