import { catalogOverridesDocument } from '../catalog/catalogOverridesDocument';
import { inventoryDocument } from '../inventory/inventoryDocument';
import { categoriesDocument } from '../projects/categoriesDocument';
import { projectsDocument } from '../projects/projectsDocument';
import { settingsDocument } from '../settings/settingsDocument';
import { shoppingDocument } from '../shopping/shoppingDocument';

/** Every stored document. A key is both the document's name and its store's name. */
export const DOCUMENTS = {
  settings: settingsDocument,
  inventory: inventoryDocument,
  shopping: shoppingDocument,
  catalogOverrides: catalogOverridesDocument,
  categories: categoriesDocument,
  projects: projectsDocument,
};
