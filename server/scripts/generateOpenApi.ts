import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { clientFrameSchema, serverFrameSchema } from '../src/realtime/frames.ts';
import { routes } from '../src/routes.ts';

const document = buildOpenApiDocument(routes, clientFrameSchema, serverFrameSchema);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
