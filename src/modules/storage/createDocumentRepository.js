import { AppError } from '../../utils/AppError';
import { createDocumentEntries, getChunkKeyPrefix, readDocumentEntries } from './documentEntries';
import { parseDocument } from './parseDocument';

function getDamagedKeyPrefix(name) {
  return `damaged:${name}:`;
}

/** Reads and writes versioned documents in `keyValueStorage`. */
export function createDocumentRepository(keyValueStorage) {
  async function copyDamagedEntries(name, entries) {
    const prefix = `${getDamagedKeyPrefix(name)}${Date.now()}:`;
    const copies = Object.entries(entries)
      .filter(([, text]) => text !== null)
      .map(([key, text]) => [`${prefix}${key}`, text]);
    await keyValueStorage.setMany(Object.fromEntries(copies));
  }

  async function removeUnlistedChunks(names, entries) {
    const prefixes = names.map(getChunkKeyPrefix);
    const unlistedKeys = (await keyValueStorage.getAllKeys()).filter(
      key => !(key in entries) && prefixes.some(prefix => key.startsWith(prefix)),
    );
    if (unlistedKeys.length > 0) await keyValueStorage.removeMany(unlistedKeys);
  }

  /** Returns `{data, status}`; `status` is `missing`, `intact` or `damaged`. */
  async function readDocument(document) {
    try {
      const stored = await readDocumentEntries(keyValueStorage, document.name);
      if (!stored) return { data: {}, status: 'missing' };

      const { data, isDamaged } = parseDocument(document, stored.envelope);
      if (isDamaged) await copyDamagedEntries(document.name, stored.entries);
      return { data, status: isDamaged ? 'damaged' : 'intact' };
    } catch (cause) {
      if (cause.code === 'documentTooNew') throw cause;
      throw new AppError('storageReadFailed', `Reading "${document.name}" failed.`, { cause });
    }
  }

  /** Stores `{name: {version, data}}` in one transaction. */
  async function writeDocuments(envelopes) {
    const names = Object.keys(envelopes);
    const entries = Object.assign(
      {},
      ...names.map(name => createDocumentEntries(name, envelopes[name])),
    );
    try {
      await keyValueStorage.setMany(entries);
    } catch (cause) {
      throw new AppError('storageWriteFailed', `Writing ${names.join(', ')} failed.`, { cause });
    }
    // The write is committed. An unlisted chunk is never read, and the next write removes it.
    await removeUnlistedChunks(names, entries).catch(() => {});
  }

  async function hasDamagedCopy(name) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.some(key => key.startsWith(getDamagedKeyPrefix(name)));
  }

  return { readDocument, writeDocuments, hasDamagedCopy };
}
