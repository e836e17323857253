import { createTemporaryDatabase, dropDatabase, SetupError } from '../database/connection';

// Runs first in `npm test`, so that a PostgreSQL problem prints its fix once and at once.
try {
  await dropDatabase(await createTemporaryDatabase());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
