import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createOpenApiDocument, OPENAPI_FILE } from './document';

const json = JSON.stringify(await createOpenApiDocument());
const document = JSON.parse(json);

test('docs/openapi.json is current', () => {
  const storedDocument = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

  expect(storedDocument, 'Run `npm run openapi`').toEqual(document);
});

test('every schema reference has its component', () => {
  const referencedNames = json.match(/(?<=#\/components\/schemas\/)[^"]+/g);

  expect(new Set(referencedNames)).toEqual(new Set(Object.keys(document.components.schemas)));
});

test('every path parameter is declared', () => {
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const { parameters = [] } of Object.values(operations)) {
      const names = parameters
        .filter((parameter) => parameter.in === 'path')
        .map(({ name }) => name);

      expect(names, path).toEqual(path.match(/(?<={)\w+/g) ?? []);
    }
  }
});

test("a dashboard's officials are documented with their recap fields", () => {
  const { officials } = document.components.schemas.RegionOverview.properties;

  expect(officials.items.required).toContain('throughDate');
});
