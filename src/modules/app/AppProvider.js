import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { applyCatalogOverrides } from '../catalog/applyCatalogOverrides';
import { createPaintMatcher } from '../matching/createPaintMatcher';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);
export const CatalogContext = createContext(null);
export const PaintMatcherContext = createContext(null);

/** Provides the services, the stores, and the catalog with the painter's overrides applied. */
export function AppProvider({ services, stores, catalog: baseCatalog, children }) {
  const overrides = useStore(stores.catalogOverrides);
  const catalog = useMemo(
    () => applyCatalogOverrides(baseCatalog, overrides),
    [baseCatalog, overrides],
  );
  const paints = catalog.getAllPaints();
  const matcher = useMemo(() => createPaintMatcher(paints), [paints]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <CatalogContext value={catalog}>
          <PaintMatcherContext value={matcher}>{children}</PaintMatcherContext>
        </CatalogContext>
      </StoresContext>
    </ServicesContext>
  );
}
