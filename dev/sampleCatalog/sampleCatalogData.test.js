import { MEPHISTON_RED, VALLEJO_BLACK, getSamplePaint } from '../../test/fixtures/paints';
import { sampleCatalogData } from './sampleCatalogData';

const { brands, paints } = sampleCatalogData;

describe('sampleCatalogData', () => {
  it('lists the four main brands before Pro Acryl', () => {
    expect(brands.map(brand => brand.id)).toEqual([
      'citadel',
      'vallejo',
      'army-painter',
      'ak-interactive',
      'monument-pro-acryl',
    ]);
  });

  it('expands a table row into a catalog record', () => {
    expect(MEPHISTON_RED).toMatchObject({
      id: 'gw:21-03',
      brandId: 'citadel',
      brandName: 'Citadel',
      line: 'Base',
      name: 'Mephiston Red',
      sku: '21-03',
      hex: '#960C09',
      finish: 'matte',
      isMatchable: true,
      discontinued: false,
    });
  });

  it('appends the line to the id of a name that repeats within a brand', () => {
    expect(getSamplePaint('vallejo/black-game-color').sku).toBe('72.051');
  });

  it('derives a Vallejo barcode from the SKU', () => {
    expect(VALLEJO_BLACK.barcodes).toEqual(['8429551709507']);
  });

  it('assigns each barcode to one paint', () => {
    const barcodes = paints.flatMap(paint => paint.barcodes);

    expect(new Set(barcodes).size).toBe(barcodes.length);
  });

  it('gives every matchable paint a six-digit hex color', () => {
    const invalidPaints = paints.filter(
      paint => paint.isMatchable && !/^#[0-9A-F]{6}$/.test(paint.hex),
    );

    expect(invalidPaints).toEqual([]);
  });
});
