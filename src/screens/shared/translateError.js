/** Returns the text for `error.code` from `<area>.errors`, then `common.errors`, else `fallbackKey`. */
export function translateError(
  t,
  error,
  area = 'common',
  fallbackKey = 'common.errors.unexpected',
) {
  const keys = [`${area}.errors.${error.code}`, `common.errors.${error.code}`, fallbackKey];
  return t(keys, { ...error.details });
}
