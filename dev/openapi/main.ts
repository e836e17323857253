import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { createOpenApiDocument, OPENAPI_FILE } from './document';

const json = JSON.stringify(await createOpenApiDocument());
writeFileSync(OPENAPI_FILE, await format(json, { parser: 'json', printWidth: 100 }));
