import { TEST_PDF } from '@tapak/dev/testing/applications';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROUTES } from '../src/features';
import { listRouteCases } from '@tapak/dev/testing/routes/cases/index';
import {
  EVERYONE,
  HOME_REGENCY,
  IN_SCOPE_ACTORS,
  MANAGERS,
  ROLE_GROUPS,
  SUPERVISORS,
} from '@tapak/dev/testing/routes/actor-groups';
import { getActorToken, HOME_VILLAGE_NAME, OWNER_EMAIL } from '@tapak/dev/testing/routes/actors';
import { takeSnapshot } from '@tapak/dev/testing/routes/database-snapshot';
import { createFixture, OWNER_DETAILS, OWNER_REASON } from '@tapak/dev/testing/routes/fixture';
import {
  getRoute,
  getRouteName,
  readReplyText,
  sendRequest,
} from '@tapak/dev/testing/routes/requests';

const server = await startTestServer();
afterAll(() => server.stop());
const fixture = await createFixture(server);
const snapshot = await takeSnapshot(server.db);
const routeCases = listRouteCases(fixture);
const { actors, ids } = fixture;

/** Stored values, each with the only actors whose replies may contain it. */
const VISIBILITY = [
  {
    readers: HOME_REGENCY,
    values: [fixture.regencyId, fixture.subdistrictId, fixture.newVillageId, fixture.logoKey],
  },
  {
    readers: IN_SCOPE_ACTORS,
    values: [fixture.villageId, HOME_VILLAGE_NAME, actors.owner.id, OWNER_DETAILS.fullName],
  },
  { readers: IN_SCOPE_ACTORS, values: Object.values(ids) },
  {
    readers: ['owner', ...SUPERVISORS],
    values: [ids.flaggedTap, ids.selfie, ids.securityEvent, ids.pendingLeave, ids.approvedLeave],
  },
  {
    readers: ['owner', ...SUPERVISORS],
    values: [OWNER_DETAILS.phone, OWNER_DETAILS.address, OWNER_EMAIL, actors.owner.employeeId],
  },
  {
    readers: ['owner', ...MANAGERS],
    values: [OWNER_DETAILS.nik, OWNER_REASON, ids.attachment, TEST_PDF.name],
  },
  { readers: ['owner'], values: [ids.notification] },
  { readers: [], values: ['$argon2'] },
];

// These requests carry their own authority: the owner's password, and the id in a printed QR code.
const SELF_AUTHORIZING_ROUTES = ['POST /auth/login', 'GET /verify/:id'];

function getExpectedStatus(actorName, allowedActors) {
  if (allowedActors.includes(actorName)) return expect.toBeOneOf([200, 204]);
  if (actorName === 'signedOut' || actorName === 'deactivatedAdmin') return 401;
  if (actorName === 'temporaryPasswordAdmin') return 403;
  if (allowedActors.length === 0) return expect.toBeOneOf([400, 403, 404]);

  const actorsWithSameRole = ROLE_GROUPS.find((group) => group.includes(actorName));
  const hasAllowedRole = actorsWithSameRole.some((name) => allowedActors.includes(name));
  const lacksOnlyScope = hasAllowedRole && !IN_SCOPE_ACTORS.includes(actorName);
  return lacksOnlyScope ? 404 : expect.toBeOneOf([403, 404]);
}

function listLeaks({ actorName, text }) {
  return VISIBILITY.filter(({ readers }) => !readers.includes(actorName))
    .flatMap(({ values }) => values)
    .filter((value) => text.toLowerCase().includes(value.toLowerCase()))
    .map((value) => `${actorName} received ${value}`);
}

/** Sends the request as each actor, always on the fixture's state. */
async function sendAsEveryone(route, allowedActors, input) {
  async function sendAsActor(actorName) {
    const reply = await sendRequest(server.url, getActorToken(fixture, actorName), route, input);
    return { ...reply, actorName, text: await readReplyText(reply) };
  }

  const deniedActors = EVERYONE.filter((name) => !allowedActors.includes(name));
  const replies = await Promise.all(deniedActors.map(sendAsActor));
  const tablesChangedByRefusals = await snapshot.restore();
  // Reads do not affect each other, so they run at once.
  const batches = route.method === 'get' ? [allowedActors] : allowedActors.map((name) => [name]);
  for (const batch of batches) {
    replies.push(...(await Promise.all(batch.map(sendAsActor))));
    await snapshot.restore();
  }
  const successes = replies.filter((reply) => reply.status === 200);
  return { replies, successes, tablesChangedByRefusals };
}

test('the table has every route', () => {
  const routeNames = routeCases.map(([routeName]) => routeName);

  expect(ROUTES.map(getRouteName).filter((name) => !routeNames.includes(name))).toEqual([]);
});

describe.for(routeCases)(
  'row %$: %s',
  ([routeName, allowedActors, input, refusalStatuses = {}]) => {
    const route = getRoute(routeName);
    let outcome;
    beforeAll(async () => {
      outcome = await sendAsEveryone(route, allowedActors, input);
    });

    test('succeeds only for the allowed actors', () => {
      for (const { actorName, status, text } of outcome.replies) {
        const expectedStatus =
          refusalStatuses[actorName] ?? getExpectedStatus(actorName, allowedActors);

        expect.soft(status, `${actorName} received ${text.slice(0, 200)}`).toEqual(expectedStatus);
      }
    });

    test('stores nothing for a refused actor', () => {
      expect(outcome.tablesChangedByRefusals).toEqual([]);
    });

    if (!SELF_AUTHORIZING_ROUTES.includes(routeName)) {
      test("reveals nothing outside an actor's scope", () => {
        expect(outcome.replies.flatMap(listLeaks)).toEqual([]);
      });
    }

    if (route.result) {
      test('returns exactly the declared fields', () => {
        for (const { text } of outcome.successes) {
          // Parsing removes undeclared fields, so any of them makes the two sides differ.
          expect(JSON.parse(text)).toEqual(route.result.parse(JSON.parse(text)));
        }
      });
    }

    if (route.result?.shape?.items) {
      test('lists a record for some actor, so that a leak would be visible', () => {
        expect(outcome.successes.flatMap(({ text }) => JSON.parse(text).items)).not.toEqual([]);
      });
    }

    if (route.produces) {
      test('returns a declared content type', () => {
        for (const { contentType } of outcome.successes)
          expect(route.produces).toContain(contentType);
      });
    }
  },
);
