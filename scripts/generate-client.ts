// Generates the app's API types, endpoints and input limits from apps/server/api/openapi.yaml.
import { readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { parse } from 'yaml';

const CONTRACT_PATH = 'apps/server/api/openapi.yaml';
const OUTPUT_DIRECTORY = './apps/mobile/src/api';
const HEADER = '// Code generated from openapi.yaml by `npm run generate`. DO NOT EDIT.\n';
const LIMIT_NAMES = ['minLength', 'maxLength', 'minItems', 'maxItems', 'minimum', 'maximum'];

interface Schema {
  properties?: Record<string, Schema>;
}

interface Contract {
  paths: Record<string, { get?: { operationId: string; parameters?: { $ref?: string }[] } }>;
  components: { schemas: Record<string, Schema> };
}

/** Keeps the bounds of each schema and of its properties, and omits schemas that have none. */
function collectLimits(schemas: Record<string, Schema>): object {
  const entries = Object.entries(schemas).map(([name, schema]): [string, object] => [
    name,
    {
      ...Object.fromEntries(Object.entries(schema).filter(([key]) => LIMIT_NAMES.includes(key))),
      ...collectLimits(schema.properties ?? {}),
    },
  ]);
  return Object.fromEntries(entries.filter(([, limits]) => Object.keys(limits).length > 0));
}

/** RTK's generator emits only plain queries, so `listReplies` also gets the infinite query `replies`. */
function renderPagedEndpoint(path: string, operationId: string): string {
  const noun = operationId.replace(/^list/, '');
  const name = noun.charAt(0).toLowerCase() + noun.slice(1);
  const queryArgument = path.includes('{id}') ? '{ id, ...params }' : 'params';
  return `${name}: build.infiniteQuery<
      Generated.List${noun}ApiResponse, Omit<Generated.List${noun}ApiArg, 'cursor'>, string | null
    >({
      infiniteQueryOptions,
      query: ({ queryArg: ${queryArgument}, pageParam }) => ({
        url: \`${path.replace('{id}', '${id}')}\`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
    }),`;
}

function renderPagedApi(contract: Contract): string {
  const endpoints = Object.entries(contract.paths).flatMap(([path, { get }]) =>
    get?.parameters?.some(({ $ref }) => $ref?.endsWith('/Cursor'))
      ? renderPagedEndpoint(path, get.operationId)
      : [],
  );
  return `import type * as Generated from './generated';
    import { generatedApi } from './generated';

    const infiniteQueryOptions = {
      initialPageParam: null,
      getNextPageParam: (lastPage: { nextCursor?: string }) => lastPage.nextCursor,
    };

    export const pagedApi = generatedApi.injectEndpoints({
      endpoints: (build) => ({ ${endpoints.join('\n')} }),
    });`;
}

// The server's generator has validated the document.
const contract = parse(readFileSync(CONTRACT_PATH, 'utf8')) as Contract;
const limits = JSON.stringify(collectLimits(contract.components.schemas));

writeFileSync(`${OUTPUT_DIRECTORY}/pagedApi.generated.ts`, HEADER + renderPagedApi(contract));
writeFileSync(
  `${OUTPUT_DIRECTORY}/limits.generated.ts`,
  `${HEADER}export const limits = ${limits} as const;`,
);
await generateEndpoints({
  schemaFile: CONTRACT_PATH,
  apiFile: `${OUTPUT_DIRECTORY}/baseApi.ts`,
  apiImport: 'baseApi',
  outputFile: `${OUTPUT_DIRECTORY}/generated.ts`,
  exportName: 'generatedApi',
  encodePathParams: true,
  useUnknown: true,
  // The generator emits only the types that an endpoint uses; openSocket brings the frame types.
  filterEndpoints: (name, { operation }) =>
    name === 'openSocket' || !operation.tags?.includes('raw'),
});
