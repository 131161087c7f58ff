import { tokenizeText } from '../../utils/text/tokenizeText';

export function querySearchIndex(index, text, { limit = Infinity, paintIds } = {}) {
  const prefixes = tokenizeText(text).map(token => ` ${token}`);
  const allowedIds = paintIds && new Set(paintIds);
  return index
    .filter(entry => prefixes.length > 0 && prefixes.every(prefix => entry.text.includes(prefix)))
    .map(entry => entry.paint)
    .filter(paint => !allowedIds || allowedIds.has(paint.id))
    .slice(0, limit);
}
