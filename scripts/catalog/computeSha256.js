import { createHash } from 'node:crypto';

/** Returns the hex SHA-256 of the concatenated strings or buffers. */
export function computeSha256(...contents) {
  return contents
    .reduce((hash, content) => hash.update(content), createHash('sha256'))
    .digest('hex');
}
