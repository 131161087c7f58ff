import { planImport } from './planImport';

/**
 * Stores an import in one write; see `planImport`. Resolves to `{report, undoImport}`. Rejects
 * with AppError 'storageWriteFailed' and changes nothing if the write fails, as does `undoImport`.
 */
export async function applyImport({ stores, catalog }, entries, { mode, defaultBrandName }) {
  function commitState({ items, customPaints }) {
    return stores.persistence.commitChanges({
      inventory: { items },
      catalogOverrides: { customPaints },
    });
  }

  const previousState = {
    items: stores.inventory.getState().items,
    customPaints: stores.catalogOverrides.getState().customPaints,
  };
  const brands = catalog.getBrands();
  const plan = planImport(entries, { ...previousState, brands, mode, defaultBrandName });
  await commitState(plan);
  return { report: plan.report, undoImport: () => commitState(previousState) };
}
