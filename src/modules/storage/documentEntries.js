// Android cannot read back a value above 2 MB. One UTF-16 unit is at most 3 bytes of UTF-8, so a
// chunk of this length stays below 1 MB.
export const MAX_CHUNK_LENGTH = 300_000;

const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

function splitText(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding, so a pair stays in one chunk.
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function getChunkKeyPrefix(name) {
  return `${name}:chunk:`;
}

/**
 * Returns the key-value entries of one document: `{version, data}` under `name`, or, for a large
 * document, a header `{version, chunkKeys}` and the chunks that it lists.
 */
export function createDocumentEntries(name, { version, data }) {
  const dataText = JSON.stringify(data);
  if (dataText.length <= MAX_CHUNK_LENGTH) {
    return { [name]: `{"version":${version},"data":${dataText}}` };
  }
  const chunks = Object.fromEntries(
    splitText(dataText).map((chunk, index) => [`${getChunkKeyPrefix(name)}${index}`, chunk]),
  );
  return { [name]: JSON.stringify({ version, chunkKeys: Object.keys(chunks) }), ...chunks };
}

/**
 * Returns `{envelope, entries}`, or null when `name` was never stored. `entries` is the stored
 * text; `envelope` or its `data` is null when that text is not JSON.
 */
export async function readDocumentEntries(keyValueStorage, name) {
  const headerEntries = await keyValueStorage.getMany([name]);
  if (headerEntries[name] === null) return null;

  const header = parseJsonOrNull(headerEntries[name]);
  if (!Array.isArray(header?.chunkKeys)) return { envelope: header, entries: headerEntries };

  const chunks = await keyValueStorage.getMany(header.chunkKeys);
  const chunkTexts = header.chunkKeys.map(key => chunks[key]);
  // Without one of its chunks, the text could still be valid JSON.
  const data = chunkTexts.includes(null) ? null : parseJsonOrNull(chunkTexts.join(''));
  return { envelope: { version: header.version, data }, entries: { ...headerEntries, ...chunks } };
}
