import { writeFile } from 'node:fs/promises';
import { renderOpenApiDocument } from '../server/src/platform/http/openApi';
import { ROUTES } from '../server/src/routes';

await writeFile(new URL('../docs/openapi.json', import.meta.url), renderOpenApiDocument(ROUTES));
