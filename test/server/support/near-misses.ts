import fc from 'fast-check';
import { z } from 'zod';

const ODD_VALUES = [
  null,
  true,
  '',
  ' ',
  '\u0000',
  '\ud800',
  "'; drop table homes; --",
  '<b>x</b>',
  'x'.repeat(5000),
  '__proto__',
  '0000-00-00',
  '9999-12-31',
  '9999-12-31T23:59:59Z',
  '0001-01-01T00:00:00Z',
  '25:61',
  -1,
  0,
  0.25,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [[]],
  [null],
  {},
];
const TEXTS = [
  'Kitchen',
  '07:00',
  '22:15',
  '123456',
  'ABCD2345',
  'ABCDEF234567',
  'Europe/Berlin',
  'ben@example.com',
];

function likely(shape, ids) {
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => likely(choice, ids)));
  if (shape.enum || 'const' in shape) return fc.constantFrom(...(shape.enum ?? [shape.const]));
  switch (shape.type) {
    case 'object': {
      const fields = Object.entries(shape.properties ?? {}).map(([name, field]) => [
        name,
        mostlyLikely(field, ids),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: shape.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      if (shape.prefixItems)
        return fc.tuple(...shape.prefixItems.map((item) => mostlyLikely(item, ids)));
      return fc.array(mostlyLikely(shape.items ?? {}, ids), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.constantFrom(
        shape.minimum ?? 1,
        shape.maximum ?? 21,
        21,
        Date.parse('2027-01-13T11:00:00Z'),
      );
    case 'string': {
      const byFormat = {
        uuid: ids,
        date: ['2027-01-13', '2027-02-20'],
        'date-time': ['2027-01-13T11:00:00Z', '2027-01-20T11:00:00Z'],
      };
      return fc.constantFrom(...(byFormat[shape.format] ?? TEXTS));
    }
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function mostlyLikely(shape, ids) {
  return fc.oneof({ arbitrary: likely(shape, ids), weight: 7 }, fc.constantFrom(...ODD_VALUES));
}

/** Seeded inputs in a schema's shape with an odd value here and there. Some happen to be valid. */
export function nearMisses(schema, ids, numRuns) {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fc.sample(mostlyLikely(shape, ids), { numRuns, seed: 2027 });
}
