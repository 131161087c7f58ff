import { useContext } from 'react';
import { CatalogContext } from './AppProvider';

export function useCatalog() {
  return useContext(CatalogContext);
}
