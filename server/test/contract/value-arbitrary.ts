import fc from 'fast-check';

import { openApiDocument } from './api-operations.js';

const malformedValue = fc.constantFrom(
  ...[null, undefined, true, [], {}, [null], [[]], { toString: 1 }],
  ...[-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '𠮷',
    '👨‍👩‍👧',
    '__proto__',
    'constructor',
    "' OR 1=1 --",
    '../../x',
    '%',
    '\\',
    'a\r\nb',
  ],
  ...['x'.repeat(300), '好'.repeat(70_000), '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00'],
);

function createValidArbitrary(schema, valueByField, field) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) => createValueArbitrary(alternative, valueByField, field)),
    );

  const [type] = [schema.type].flat();
  if (type === 'array') {
    return fc.array(createValueArbitrary(schema.items, valueByField, field), {
      minLength: schema.minItems,
      maxLength: 3,
    });
  }
  if (type === 'object') {
    const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
      name,
      createValueArbitrary(property, valueByField, name),
    ]);
    return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
  }
  if (field in valueByField) return fc.constant(valueByField[field]);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number')
    return fc.integer({ min: Math.ceil(schema.minimum ?? 0), max: schema.maximum ?? 5000 });
  if (schema.format === 'date-time') return fc.constant('2026-03-01T12:00:00Z');
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.constantFrom('你好', 'nǐ hǎo', 'Hello', '还', 'UTC', 'mei@example.test');
}

/** Values that mostly follow a JSON schema, so that they pass validation often enough to reach the services. */
function createValueArbitrary(schema, valueByField, field) {
  const resolvedSchema = schema.$ref
    ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
  return fc.oneof(
    { weight: 12, arbitrary: createValidArbitrary(resolvedSchema, valueByField, field) },
    { weight: 1, arbitrary: malformedValue },
  );
}

/** Seeded `{ query, body }` samples for one operation. */
export function sampleRequests(operation, valueByField, sampleCount) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const requests = fc.record({
    query: createValidArbitrary(querySchema, valueByField),
    body: bodySchema ? createValueArbitrary(bodySchema, valueByField) : fc.constant(undefined),
  });
  return fc.sample(requests, { seed: 7, numRuns: sampleCount });
}

export function sendSample(client, method, path, { query, body }) {
  const queryEntries = Object.entries(query).map(([name, value]) => [
    name,
    (typeof value === 'string' ? value : `${JSON.stringify(value)}`).slice(0, 500),
  ]);
  return client[method](`${path}?${new URLSearchParams(queryEntries)}`)
    .type('json')
    .send(JSON.stringify(body));
}
