import { fullCatalogUrl } from '../fullCatalogUrl';

export function CatalogNotice() {
  const isSampleChosen = new URLSearchParams(location.search).get('catalog') === 'sample';
  if (fullCatalogUrl && !isSampleChosen) return null;

  return (
    <p className="notice" role="status">
      <strong>Running on the sample catalog.</strong>
      {fullCatalogUrl ? (
        <a href="./">Use the full catalog</a>
      ) : (
        <>
          Run <code>npm run catalog:build</code> for the full one.
        </>
      )}
    </p>
  );
}
