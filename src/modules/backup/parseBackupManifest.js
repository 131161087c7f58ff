import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import * as v from 'valibot';
import { AppError } from '../../utils/AppError';
import { parseDocument } from '../storage/parseDocument';
import { BACKUP_FORMAT, BACKUP_VERSION, createDamageError } from './backupFormat';

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const bodySchema = v.object({
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  documents: v.record(v.string(), v.unknown()),
  photoFiles: v.array(v.object({ fileName: v.string(), size: v.nullable(v.number()) })),
});

function createVersionError(message, cause) {
  return new AppError('backupTooNew', message, { cause });
}

/** Unlike loading, a restore accepts no damaged record: it would replace good data with less. */
function parseIntactDocument(document, envelope, catalog) {
  const { data, isDamaged } = parseDocument(document, envelope);
  if (isDamaged) throw createDamageError(`Document "${document.name}" is missing or invalid`);
  return document.canonicalize?.(data, catalog) ?? data;
}

function assertPhotoFilesListed(photos, photoFiles) {
  const recordFileNames = photos.map(photo => photo.fileName).sort();
  const listedFileNames = [...new Set(photoFiles.map(file => file.fileName))].sort();
  if (!isEqual(recordFileNames, listedFileNames) || photoFiles.length !== photos.length) {
    throw createDamageError('photoFiles does not list each photo record exactly once');
  }
}

function parseManifestObject(manifest, documents, catalog) {
  const { version } = v.parse(headerSchema, manifest);
  if (version > BACKUP_VERSION) {
    throw createVersionError(`Backup version ${version} exceeds ${BACKUP_VERSION}`);
  }
  const { createdAt, documents: envelopes, photoFiles } = v.parse(bodySchema, manifest);
  const data = mapValues(documents, (document, name) =>
    parseIntactDocument(document, envelopes[name], catalog),
  );
  const unknownName = Object.keys(envelopes).find(name => !(name in documents));
  if (unknownName) throw createVersionError(`Document "${unknownName}" is unknown`);
  assertPhotoFilesListed(data.projects.photos, photoFiles);
  return { createdAt, data, photoFiles };
}

/**
 * Migrates and validates a manifest. Returns `{createdAt, data, photoFiles}`, where `data` is
 * `{storeName: state}`. Throws AppError 'backupTooNew' or 'backupDamaged'.
 */
export function parseBackupManifest(text, { documents, catalog }) {
  try {
    return parseManifestObject(JSON.parse(text), documents, catalog);
  } catch (cause) {
    if (cause.code === 'documentTooNew') throw createVersionError(cause.message, cause);
    throw cause instanceof AppError ? cause : createDamageError('The manifest is invalid', cause);
  }
}
