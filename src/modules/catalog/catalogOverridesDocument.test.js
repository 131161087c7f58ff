import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { catalogOverridesDocument } from './catalogOverridesDocument';
import { createCatalog } from './createCatalog';

const catalog = createCatalog(createTestCatalogData([{ formerIds: ['former-id'] }]));

function canonicalizeData(data) {
  const emptyData = { customPaints: [], colorOverrides: [], barcodeLinks: [] };
  return catalogOverridesDocument.canonicalize({ ...emptyData, ...data }, catalog);
}

test('canonicalize keeps one color override for a paint stored under two ids', () => {
  const colorOverrides = [
    { paintId: 'former-id', hex: '#000000' },
    { paintId: 'paint-0', hex: '#FFFFFF' },
  ];

  expect(canonicalizeData({ colorOverrides }).colorOverrides).toEqual([
    { paintId: 'paint-0', hex: '#000000' },
  ]);
});

test('canonicalize keeps a link to a paint that the catalog lacks', () => {
  const barcodeLinks = [{ barcode: '12345670', paintId: 'custom:1' }];

  expect(canonicalizeData({ barcodeLinks }).barcodeLinks).toEqual(barcodeLinks);
});
