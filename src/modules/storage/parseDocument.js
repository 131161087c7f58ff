import * as v from 'valibot';
import { AppError } from '../../utils/AppError';

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

function parseField(schema, value) {
  const result = v.safeParse(schema, value);
  if (result.success) return { value: result.output, isDamaged: false };
  if (schema.type !== 'array' || !Array.isArray(value)) return { isDamaged: true };

  const validRecords = value
    .map(record => v.safeParse(schema.item, record))
    .filter(recordResult => recordResult.success)
    .map(recordResult => recordResult.output);
  return { value: validRecords, isDamaged: true };
}

/**
 * Migrates and validates a stored `{version, data}`. An invalid field or list record is left out
 * of the returned `data`, the rest is kept, and `isDamaged` is true.
 *
 * @param document `{name, version, migrations, schema}`; `migrations[i]` upgrades version `i + 1`.
 * @throws {AppError} `documentTooNew` when `envelope.version` exceeds `document.version`.
 */
export function parseDocument(document, envelope) {
  if (!v.is(envelopeSchema, envelope)) return { data: {}, isDamaged: true };
  if (envelope.version > document.version) {
    throw new AppError(
      'documentTooNew',
      `Document "${document.name}" has version ${envelope.version}; the maximum is ${document.version}.`,
    );
  }

  const migratedData = document.migrations
    .slice(envelope.version - 1)
    .reduce((data, migration) => migration.migrate(data), envelope.data);

  const data = {};
  let isDamaged = false;
  for (const [fieldName, schema] of Object.entries(document.schema.entries)) {
    const field = parseField(schema, migratedData?.[fieldName]);
    if (field.value !== undefined) data[fieldName] = field.value;
    isDamaged ||= field.isDamaged;
  }
  return { data, isDamaged };
}
