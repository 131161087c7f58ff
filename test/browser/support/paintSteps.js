import escapeRegExp from 'lodash/escapeRegExp';

/** Opens the results of a typed color in the picker. */
export async function matchHex(app, hex) {
  await app.openTab('picker');
  await app.page.getByRole('textbox', { name: app.t('picker.source.hexLabel') }).fill(hex);
  await app.tap(app.t('picker.source.matchHex'));
}

export async function searchPaints(app, query) {
  await app.openTab('picker');
  await app.tap(new RegExp(`^${app.t('picker.source.findPaint')}`));
  await app.page.getByRole('searchbox').fill(query);
}

/** Opens the detail of the first search result whose name contains `name`. */
export async function openPaint(app, name) {
  await searchPaints(app, name);
  await app.tap(app.getControl(new RegExp(escapeRegExp(name))).first());
  await app.waitUntilIdle();
}

export async function choosePaintAction(app, labelKey) {
  await app.tap(app.t('common.moreActions'));
  await app.tap(new RegExp(`^${app.t(labelKey)}`));
}

export function getMatchRows(app) {
  return app.page.getByRole('button', { name: /ΔE/ });
}

export function openRowActions(app, rowIndex) {
  const namePattern = new RegExp(`^${app.t('results.actions.open', { name: '' })}`);
  return app.tap(app.getControl(namePattern).nth(rowIndex));
}

/** Rewrites every stored reference to `paintId`, as if that paint had left the catalog. */
export async function invalidateStoredPaintId(app, paintId) {
  const keys = await app.callService('keyValueStorage.getAllKeys');
  const entries = Object.entries(await app.callService('keyValueStorage.getMany', keys));
  const unknownId = '?'.repeat(paintId.length);
  await app.callService(
    'keyValueStorage.setMany',
    Object.fromEntries(entries.map(([key, text]) => [key, text.replaceAll(paintId, unknownId)])),
  );
  await app.relaunch();
}
