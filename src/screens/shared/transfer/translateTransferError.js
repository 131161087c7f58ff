/** Returns the text for `error.code`, or for `fallbackCode` if the cause has no text of its own. */
export function translateTransferError(t, error, fallbackCode) {
  const keys = [
    `transfer.errors.${error.code}`,
    `common.errors.${error.code}`,
    `transfer.errors.${fallbackCode}`,
  ];
  return t(keys, { ...error.details });
}
