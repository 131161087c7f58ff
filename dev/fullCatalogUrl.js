/** The URL of the generated catalog, or undefined if `npm run catalog:build` has not written it. */
export const [fullCatalogUrl] = Object.values(
  import.meta.glob('../generated/catalog.json', { eager: true, query: '?url', import: 'default' }),
);
