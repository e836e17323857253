import { readdirSync } from 'node:fs';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Converts response schemas, and collects the named schemas that they refer to. */
export interface ResponseConverter {
  convertSchema(schema: z.ZodType): unknown;
  listComponents(): Record<string, unknown>;
}

const API_DIRECTORY = new URL('../../core/src/api/', import.meta.url);

/** Drops what zod adds but a reader does not need. */
function simplifySchema({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // A later release may add fields, which a generated client must accept.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

export function convertRequestSchema(schema: z.ZodType): JsonSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override: simplifySchema,
  });
  return jsonSchema;
}

/** `currentUserSchema` becomes `CurrentUser`. */
function toComponentName(exportName: string): string {
  return exportName.charAt(0).toUpperCase() + exportName.slice(1).replace(/Schema$/, '');
}

/** Names each object schema that `core/src/api` exports. */
async function loadComponentNames(): Promise<z.core.$ZodRegistry<{ id: string }>> {
  const registry = z.registry<{ id: string }>();
  const exportNames = new Set<string>();
  const fileNames = readdirSync(API_DIRECTORY).filter((name) => !name.endsWith('.test.ts'));
  for (const fileName of fileNames.sort()) {
    const apiModule: object = await import(`@tapak/core/api/${fileName.replace('.ts', '')}`);
    for (const [exportName, value] of Object.entries(apiModule)) {
      if (!(value instanceof z.ZodObject)) continue;
      // Two schemas with one name would silently share one component.
      if (exportNames.has(exportName)) throw new Error(`core/src/api exports ${exportName} twice`);
      exportNames.add(exportName);
      registry.add(value, { id: toComponentName(exportName) });
    }
  }
  return registry;
}

export async function createResponseConverter(): Promise<ResponseConverter> {
  const metadata = await loadComponentNames();
  const components: Record<string, unknown> = {};
  return {
    convertSchema(schema) {
      // zod always inlines the root, so `schema` is wrapped to become a reference too.
      const json = JSON.stringify(
        z.toJSONSchema(z.array(schema), {
          metadata,
          unrepresentable: 'any',
          override: simplifySchema,
        }),
      );
      const wrapper: JsonSchema = JSON.parse(json.replaceAll('#/$defs/', '#/components/schemas/'));
      Object.assign(components, wrapper.$defs);
      return wrapper.items;
    },
    listComponents: () =>
      Object.fromEntries(
        Object.keys(components)
          .sort()
          .map((name) => [name, components[name]]),
      ),
  };
}
