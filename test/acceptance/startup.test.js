import { sampleCatalogData } from '../../dev/sampleCatalog/sampleCatalogData';
import { MEPHISTON_RED } from '../fixtures/paints';
import { createProjectContext } from '../fixtures/projects';
import { renderApp } from '../renderApp';

test('the first screen reads only the ids of a paint that no record refers to', async () => {
  const { services } = await createProjectContext({ drafts: [{ paint: MEPHISTON_RED }] });
  const readFields = new Set();
  const paints = [...sampleCatalogData.paints];
  const watchedIndex = Math.floor(paints.length / 3);
  paints[watchedIndex] = new Proxy(paints[watchedIndex], {
    get(paint, field) {
      readFields.add(field);
      return paint[field];
    },
  });
  services.catalogLoader.loadCatalogData = async () => ({ ...sampleCatalogData, paints });

  await renderApp({ services });

  // A ranking, search, barcode or label index would read the color, name or barcodes.
  expect([...readFields].sort()).toEqual(['formerIds', 'id']);
});
