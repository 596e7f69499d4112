/** Generates the app's API types and limits from server/openapi.json. `--check` only verifies them. */
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import openapiTypescript, { astToString } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const apiDocument = JSON.parse(await readFile(DOCUMENT_PATH, 'utf8'));

const sourcesByPath = {
  // defaultNonNullable would make a request field with a default value mandatory.
  'src/lib/api/schema.generated.ts': astToString(
    await openapiTypescript(apiDocument, { defaultNonNullable: false }),
  ),
  'src/lib/api/limits.generated.ts': `export const limits = ${JSON.stringify(apiDocument['x-limits'], null, 2)} as const;\n`,
};

for (const [outputPath, source] of Object.entries(sourcesByPath)) {
  if (!options.check) {
    await writeFile(outputPath, HEADER + source);
  } else if ((await readFile(outputPath, 'utf8')) !== HEADER + source) {
    console.error(`${outputPath} does not match ${DOCUMENT_PATH}. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
