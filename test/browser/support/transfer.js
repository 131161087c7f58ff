export function createTextFile(name, text) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function openSettingsRow(app, labelKey) {
  await app.openTab('settings');
  await app.tap(new RegExp(`^${app.t(labelKey)}`));
}

export async function openImport(app) {
  await openSettingsRow(app, 'settings.importList');
}

/** `file` is what `app.pickDocument` takes. */
export async function chooseList(app, file) {
  await app.pickDocument(file, () => app.tap(app.t('transfer.import.chooseFile')));
}

/** Resolves to the path of the saved file, and leaves the confirmation on screen. */
export async function backUp(app) {
  await openSettingsRow(app, 'settings.backUp');
  const { path } = await app.saveDocument(() => app.tap(app.t('transfer.backup.start')));
  return path;
}

export async function chooseBackup(app, file) {
  await openSettingsRow(app, 'settings.restore');
  await app.pickDocument(file, () => app.tap(app.t('transfer.restore.chooseFile')));
}
