import express, { type RequestHandler } from 'express';

import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { createSignature, isSameSignature } from '../../text/signature.js';

const SIGNATURE_HEADER = 'x-tonelark-signature';

function assertSignature(secret: string, body: Buffer, header: string): void {
  if (!isSameSignature(header, `sha256=${createSignature(secret, body)}`)) {
    throw new ApiError('unauthorized', `Header ${SIGNATURE_HEADER} is missing or does not match the body`);
  }
}

/** Parses a JSON body only if its bytes carry a valid HMAC signature. */
export function createSignedJsonParser(secret: string | undefined): RequestHandler {
  if (!secret) {
    return (_request, _response, next) =>
      next(new ApiError('purchases_unavailable', 'PURCHASE_WEBHOOK_SECRET is not set'));
  }
  return express.json({
    limit: limits.jsonBytes,
    verify: (request, _response, body) =>
      assertSignature(secret, body, String(request.headers[SIGNATURE_HEADER])),
  });
}
