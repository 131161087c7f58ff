import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { KHORNE_RED, MEPHISTON_RED, NULN_OIL } from '../../../test/fixtures/paints';
import { createEntries } from '../../../test/fixtures/projects';
import { createCatalog } from '../catalog/createCatalog';
import { createI18n } from '../i18n/createI18n';
import { formatRecipe } from './formatRecipe';

const context = { catalog: createCatalog(sampleCatalogData), translate: createI18n('en').t };

test('a recipe lists numbered model parts, other paints and notes', () => {
  const entries = createEntries([
    { paint: NULN_OIL },
    { paint: MEPHISTON_RED, modelPart: 'Shield', label: 'base' },
  ]);

  expect(formatRecipe({ name: 'Knight', notes: 'Prime black.' }, entries, context)).toBe(
    [
      'Knight',
      '1. Shield\n- base: Mephiston Red (Citadel Base 21-03)',
      'Other paints\n- Nuln Oil (Citadel Shade 24-14)',
      'Prime black.',
    ].join('\n\n'),
  );
});

test('a mixture is written with its parts', () => {
  const components = [
    { paint: MEPHISTON_RED, partCount: 2 },
    { paint: KHORNE_RED, partCount: 1 },
  ];
  const entries = createEntries([{ mixture: { components, rgb: KHORNE_RED.rgb } }]);

  expect(formatRecipe({ name: 'Knight', notes: '' }, entries, context)).toBe(
    'Knight\n\n- 2 parts Mephiston Red (Citadel Base 21-03) + 1 part Khorne Red (Citadel Base 21-04)',
  );
});
