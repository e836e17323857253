import { startTestServer } from '@tapak/dev/testing/test-server';
import fc from 'fast-check';
import { inspect } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getActorToken } from '@tapak/dev/testing/routes/actors';
import { listRouteCases } from '@tapak/dev/testing/routes/cases/index';
import { takeSnapshot } from '@tapak/dev/testing/routes/database-snapshot';
import { listMutationGroups } from '@tapak/dev/testing/routes/mutations';
import { createFixture } from '@tapak/dev/testing/routes/fixture';
import { getRoute, getRouteName, sendRequest } from '@tapak/dev/testing/routes/requests';
import { ROUTES } from '../src/features';

// For a longer search: FUZZ_SEED=2 FUZZ_SAMPLE_SIZE=50 npx vitest run test/bad-input
const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** How many mutations of each field are sent. */
const SAMPLE_SIZE = Number(process.env.FUZZ_SAMPLE_SIZE ?? 3);

const server = await startTestServer();
afterAll(() => server.stop());
const fixture = await createFixture(server);
const snapshot = await takeSnapshot(server.db);
const allCases = listRouteCases(fixture);
// A route's first row in the access table is the valid request that is mutated.
const routeCases = ROUTES.flatMap((route) =>
  allCases.filter(([name]) => name === getRouteName(route)).slice(0, 1),
);

function sampleMutations(groups, seed) {
  const samples = groups.map((group) => {
    const length = Math.min(group.length, SAMPLE_SIZE);
    return fc.shuffledSubarray(group, { minLength: length, maxLength: length });
  });
  return fc.sample(fc.noBias(fc.tuple(...samples)), { seed, numRuns: 1 }).flat(2);
}

async function fetchRealCursor(token, route, input) {
  if (!route.query?.shape?.cursor) return null;
  const reply = await sendRequest(server.url, token, route, {
    ...input,
    query: { ...input.query, limit: 1 },
  });
  const { next } = JSON.parse(reply.bytes);
  expect(next, 'The fixture must give this list two items').toBeTypeOf('string');
  return next;
}

/** Some mutations are still valid, so a write that succeeds is undone. */
async function sendMutation(token, route, input, mutation) {
  const { status, bytes } = await sendRequest(server.url, token, route, { ...input, ...mutation });
  const changedTables = route.method === 'get' ? [] : await snapshot.restore();
  const description = inspect(mutation, { depth: 4, maxStringLength: 120, breakLength: Infinity });
  return { status, changedTables, description, isMockReport: bytes.includes('"code":"mock"') };
}

describe.for(routeCases)('%s', (routeCase) => {
  const [routeName, [actorName], input = {}] = routeCase;
  const route = getRoute(routeName);
  const token = getActorToken(fixture, actorName);
  const outcomes = [];

  beforeAll(async () => {
    const groups = listMutationGroups(route, input, await fetchRealCursor(token, route, input));
    const seed = SEED * routeCases.length + routeCases.indexOf(routeCase);
    for (const mutation of sampleMutations(groups, seed)) {
      outcomes.push(await sendMutation(token, route, input, mutation));
    }
  });

  test('bad input causes no server error', () => {
    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  });

  if (route.method === 'get') {
    test('a read stores nothing', async () => {
      expect(await snapshot.restore()).toEqual([]);
    });
  } else {
    test('a refused write stores nothing', () => {
      // A mock location is the one refusal that must be stored, as a security event.
      const refusals = outcomes.filter(
        ({ status, isMockReport }) => status >= 400 && !isMockReport,
      );

      expect(refusals).not.toEqual([]);
      expect(refusals.filter(({ changedTables }) => changedTables.length > 0)).toEqual([]);
    });
  }
});
