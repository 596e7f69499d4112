import { readFileSync } from 'node:fs';

import { middleware } from 'express-openapi-validator';

/** Turns a JSON response that does not match `openapi.json` into a 500. */
export const responseValidator = middleware({
  apiSpec: JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8')),
  validateApiSpec: false,
  validateRequests: false,
  validateSecurity: false,
  fileUploader: false,
  ignoreUndocumented: true,
  validateResponses: {
    onError: (error, _body, request) => {
      console.error(`${request.method} ${request.originalUrl} does not match openapi.json: ${error.message}`);
      throw error;
    },
  },
});
