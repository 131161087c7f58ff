import { translateError } from '../translateError';

/** Returns the text for `error.code`, or for `fallbackCode` if the cause has no text of its own. */
export function translateTransferError(t, error, fallbackCode) {
  return translateError(t, error, 'transfer', `transfer.errors.${fallbackCode}`);
}
