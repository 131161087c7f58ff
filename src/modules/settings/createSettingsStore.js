import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { settingsDocument } from './settingsDocument';

export const DEFAULT_SETTINGS = {
  theme: 'system',
  language: 'system',
  favouriteBrandIds: ['citadel', 'vallejo', 'army-painter', 'ak-interactive'],
  matchLimit: 20,
  lowStockThreshold: 1,
  projectsEnabled: true,
  sampleSize: 5,
  isDiscontinuedHidden: false,
  inventorySortKey: 'brand',
  inventoryLayout: 'list',
  hasSeenLightingHint: false,
  lastBackupAt: null,
};

const changesSchema = v.partial(settingsDocument.schema);

export function createSettingsStore() {
  return createStore(set => ({
    ...DEFAULT_SETTINGS,
    updateSettings: changes => set(v.parse(changesSchema, changes)),
  }));
}
