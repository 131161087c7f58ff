import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_PROJECT_NOTES_LENGTH = 2000;
export const PROJECT_STATUSES = ['active', 'archived'];
export const DEFAULT_PROJECT_FIELDS = { name: '', notes: '', categoryId: null, status: 'active' };

/** The editable fields of a project. Validation messages are error codes. */
export const projectFieldsSchema = v.object({
  name: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('nameRequired'),
    v.maxLength(MAX_PROJECT_NAME_LENGTH, 'nameTooLong'),
  ),
  notes: v.pipe(v.string(), v.maxLength(MAX_PROJECT_NOTES_LENGTH, 'notesTooLong')),
  categoryId: v.nullable(v.string()),
  status: v.picklist(PROJECT_STATUSES),
});

export const projectSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  ...projectFieldsSchema.entries,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** Returns a new project record. Throws a ValiError if `fields` is invalid. */
export function createProjectRecord(fields) {
  const timestamp = new Date().toISOString();
  return {
    id: createUuid(),
    ...v.parse(projectFieldsSchema, { ...DEFAULT_PROJECT_FIELDS, ...fields }),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
