/** Returns the number of each kind of record in `{storeName: state}`, in display order. */
export function countRecords({ inventory, shopping, catalogOverrides, categories, projects }) {
  return {
    inventoryItems: inventory.items.length,
    shoppingItems: shopping.items.length,
    projects: projects.projects.length,
    photos: projects.photos.length,
    categories: categories.categories.length,
    customPaints: catalogOverrides.customPaints.length,
    colorOverrides: catalogOverrides.colorOverrides.length,
    barcodeLinks: catalogOverrides.barcodeLinks.length,
  };
}

const MAIN_KINDS = ['inventoryItems', 'projects', 'photos'];

/** Returns the main kinds of record, and each other kind that any of `countsList` has. */
export function selectListedKinds(...countsList) {
  return Object.keys(countsList[0]).filter(
    kind => MAIN_KINDS.includes(kind) || countsList.some(counts => counts[kind] > 0),
  );
}

/** Categories do not count, because a new installation creates some. */
export function hasUserRecords({ categories, ...otherCounts }) {
  return Object.values(otherCounts).some(count => count > 0);
}

/** A manifest gives size null to a photo whose file was missing when the backup was made. */
export function countMissingPhotos(photoFiles) {
  return photoFiles.filter(({ size }) => size === null).length;
}
