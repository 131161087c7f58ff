export const scenes = [
  { name: 'catalog-corrupt', options: { catalog: 'corrupt' }, async run() {} },
  { name: 'read-failed', options: { failingMethod: 'keyValueStorage.getMany' }, async run() {} },
  {
    name: 'write-failed',
    async run(app) {
      await app.setDeviceState({ isDiskFull: true });
      await app.openTab('settings');
      await app.tap(new RegExp(`^${app.t('settings.projects')}`));
      await app.page.getByText(app.t('common.storage.notSaved')).waitFor();
    },
  },
];
