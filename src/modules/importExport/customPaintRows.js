import * as v from 'valibot';
import { normalizeText } from '../../utils/text/normalizeText';
import {
  createCustomRecord,
  customRecordSchema,
  MAX_CUSTOM_TEXT_LENGTH,
} from '../catalog/customPaint';
import { getRowLabel } from './paintRow';

/** True for a row that a Paintloupe export wrote for a custom paint. */
export function isExportedCustomPaint(row) {
  return v.is(customRecordSchema.entries.id, row.paintId);
}

function truncateText(text) {
  return text.slice(0, MAX_CUSTOM_TEXT_LENGTH).trim();
}

function createCustomFields(row, defaultBrandName) {
  return {
    brandName: truncateText(row.brand || defaultBrandName),
    name: truncateText(getRowLabel(row)),
    paintType: row.paintType ?? 'opaque',
    hex: row.hex,
    ...(row.line && { line: truncateText(row.line) }),
    ...(row.sku && { sku: truncateText(row.sku) }),
  };
}

function createRecordKey({ brandName, line = '', name, sku = '' }) {
  return normalizeText([brandName, line, name, sku].join('\n'));
}

/**
 * Gives each row its custom paint record, so that importing a list twice creates none twice.
 * `getRecords` returns `existingRecords` followed by the new ones.
 */
export function createCustomRecordRegistry(existingRecords, defaultBrandName) {
  const recordsById = new Map(existingRecords.map(record => [record.id, record]));
  const recordsByKey = new Map(existingRecords.map(record => [createRecordKey(record), record]));

  function addRecord(record) {
    recordsById.set(record.id, record);
    recordsByKey.set(createRecordKey(record), record);
    return record;
  }

  function findOrCreateRecord(row) {
    const fields = createCustomFields(row, defaultBrandName);
    // An exported paint keeps its id, which tells it from another of the same name.
    if (isExportedCustomPaint(row) && !recordsById.has(row.paintId)) {
      return addRecord({ ...createCustomRecord(fields), id: row.paintId });
    }
    return recordsByKey.get(createRecordKey(fields)) ?? addRecord(createCustomRecord(fields));
  }

  return { findOrCreateRecord, getRecords: () => [...recordsById.values()] };
}
