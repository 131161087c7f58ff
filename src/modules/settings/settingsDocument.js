import * as v from 'valibot';

export const THEME_SETTINGS = ['light', 'dark', 'system'];
export const LANGUAGE_SETTINGS = ['system', 'en', 'es'];
export const SAMPLE_SIZES = [1, 3, 5];
const MATCH_LIMIT_RANGE = { min: 5, max: 50 };
const LOW_STOCK_THRESHOLD_RANGE = { min: 0, max: 10 };

function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const settingsDocument = {
  name: 'settings',
  version: 1,
  migrations: [],
  schema: v.object({
    theme: v.picklist(THEME_SETTINGS),
    language: v.picklist(LANGUAGE_SETTINGS),
    favouriteBrandIds: v.array(v.string()),
    matchLimit: createIntegerSchema(MATCH_LIMIT_RANGE),
    lowStockThreshold: createIntegerSchema(LOW_STOCK_THRESHOLD_RANGE),
    projectsEnabled: v.boolean(),
    sampleSize: v.picklist(SAMPLE_SIZES),
    isDiscontinuedHidden: v.boolean(),
    inventorySortKey: v.picklist(['brand', 'name', 'quantity', 'color']),
    inventoryLayout: v.picklist(['list', 'grid']),
    hasSeenLightingHint: v.boolean(),
    lastBackupAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  }),
};
