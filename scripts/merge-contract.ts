// Merges the per-feature files in apps/server/api/spec into apps/server/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import deepmerge from 'deepmerge';
import { parse, stringify } from 'yaml';

const API_DIRECTORY = 'apps/server/api';
const HEADER = '# Code generated from spec/*.yaml by `npm run generate`. DO NOT EDIT.\n';

const fragments = readdirSync(`${API_DIRECTORY}/spec`)
  .sort()
  // Each file is a YAML mapping; the server validates the merged document when it starts.
  .map((name) => parse(readFileSync(`${API_DIRECTORY}/spec/${name}`, 'utf8')) as object);

// The first object fixes the order of the leading keys. Arrays concatenate, which lets each
// feature add its own values to the ErrorCode enum.
const contract = deepmerge.all([{ openapi: '', info: {}, security: [] }, ...fragments]);

writeFileSync(`${API_DIRECTORY}/openapi.yaml`, HEADER + stringify(contract));
