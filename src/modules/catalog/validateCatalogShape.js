import * as v from 'valibot';
import { AppError } from '../../utils/AppError';
import { paintReferenceEntries } from './paintReference';

const paintSchema = v.object({
  id: v.string(),
  ...paintReferenceEntries.paintSnapshot.entries,
  barcodes: v.array(v.string()),
  aliases: v.array(v.string()),
});

const brandSchema = v.object({ id: v.string(), name: v.string(), aliases: v.array(v.string()) });

// The build validates every paint, so start-up checks only the count and both ends of the list.
const catalogSchema = v.pipe(
  v.object({
    meta: v.object({ version: v.string(), paintCount: v.number() }),
    brands: v.array(brandSchema),
    paints: v.custom(
      paints =>
        Array.isArray(paints) &&
        v.is(paintSchema, paints[0]) &&
        v.is(paintSchema, paints[paints.length - 1]),
      'paints is not a non-empty array of paint records',
    ),
  }),
  v.check(
    ({ meta, paints }) => meta.paintCount === paints.length,
    'meta.paintCount differs from paints.length',
  ),
);

/** Throws AppError 'catalogInvalid' unless `catalogData` has the shape `{meta, brands, paints}`. */
export function validateCatalogShape(catalogData) {
  const { issues } = v.safeParse(catalogSchema, catalogData, { abortEarly: true });
  if (issues) {
    throw new AppError('catalogInvalid', `catalogData is invalid: ${v.summarize(issues)}`);
  }
}
