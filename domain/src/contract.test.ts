import { expect, it } from 'vitest';
import * as z from 'zod';

const OVERSIZED_TEXTS = ['x', '1'].map((character) => character.repeat(100_000));

const CONTRACTS = Object.values(import.meta.glob('./*/contracts.ts', { eager: true }))
  .flatMap(Object.values)
  .filter((exported) => exported.requestSchema);

function isUnbounded(schema) {
  if (schema.type === 'array') return schema.maxItems === undefined;
  if (schema.type !== 'string' || schema.maxLength || schema.enum || schema.const) return false;
  return OVERSIZED_TEXTS.some((text) => new RegExp(schema.pattern ?? '').test(text));
}

function findUnboundedPaths(node, path) {
  if (typeof node !== 'object' || node === null) return [];
  const childPaths = Object.entries(node).flatMap(([key, child]) =>
    findUnboundedPaths(child, [...path, key]),
  );
  return isUnbounded(node) ? [path.join('.'), ...childPaths] : childPaths;
}

function findUnboundedFields(requestSchema) {
  const jsonSchema = z.toJSONSchema(requestSchema, { io: 'input', unrepresentable: 'any' });
  return findUnboundedPaths(jsonSchema, []);
}

it('reports a text or a list without a size limit', () => {
  const schema = z.object({ note: z.string(), ids: z.array(z.number()) });
  expect(findUnboundedFields(schema).toSorted()).toEqual(['properties.ids', 'properties.note']);
});

it.each(CONTRACTS)('$name limits the size of every text and list in its request', (contract) => {
  expect(findUnboundedFields(contract.requestSchema)).toEqual([]);
});
