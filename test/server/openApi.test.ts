import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { renderOpenApiDocument } from '../../server/src/platform/http/openApi';
import { ROUTES } from '../../server/src/routes';

it('keeps docs/openapi.json current (run `npm run openapi` to update it)', async () => {
  const storedText = await readFile(new URL('../../docs/openapi.json', import.meta.url), 'utf8');
  expect(JSON.parse(storedText)).toEqual(JSON.parse(renderOpenApiDocument(ROUTES)));
});
