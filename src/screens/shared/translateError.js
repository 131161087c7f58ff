/** Returns the text for `error.code` from `<area>.errors`, then `common.errors`, else a general one. */
export function translateError(t, error, area = 'common') {
  const keys = [`${area}.errors.${error.code}`, `common.errors.${error.code}`];
  return t([...keys, 'common.errors.unexpected'], { ...error.details });
}
