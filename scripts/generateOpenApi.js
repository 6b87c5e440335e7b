import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, OPEN_API_PATH } from './openApiDocument.js';

const prettierOptions = { ...(await resolveConfig(OPEN_API_PATH)), filepath: OPEN_API_PATH };
const text = await format(JSON.stringify(buildOpenApiDocument()), prettierOptions);
await writeFile(OPEN_API_PATH, text);
console.log(`Wrote ${OPEN_API_PATH}`);
