const THREE_DAYS_AGO = new Date(Date.now() - 3 * 24 * 60 * 60 * 1000).toISOString();

/** Returns steps that open Settings and tap the row whose name starts with each translation. */
function createSettingsSteps(...labelKeys) {
  return async app => {
    await app.openTab('settings');
    for (const labelKey of labelKeys) {
      await app.tap(new RegExp(`^${app.t(labelKey)}`));
    }
  };
}

const openFavouriteBrands = createSettingsSteps('settings.favouriteBrands.title');
const openLicenses = createSettingsSteps('settings.about.title', 'settings.licenses.title');

export const scenes = [
  {
    name: 'main',
    options: { catalog: 'full', settings: { lastBackupAt: THREE_DAYS_AGO } },
    run: createSettingsSteps(),
  },
  { name: 'projects-off', run: createSettingsSteps('settings.projects') },
  { name: 'language', run: createSettingsSteps('settings.language') },
  { name: 'low-stock', run: createSettingsSteps('settings.lowStock') },
  {
    name: 'mail-unavailable',
    options: { catalog: 'full', failingMethod: 'links.openUrl' },
    run: createSettingsSteps('settings.feedback.send'),
  },
  { name: 'favourite-brands', options: { catalog: 'full' }, run: openFavouriteBrands },
  {
    name: 'favourite-brands-no-results',
    async run(app) {
      await openFavouriteBrands(app);
      await app.page.getByRole('searchbox').fill('zzz');
    },
  },
  { name: 'about', run: createSettingsSteps('settings.about.title') },
  { name: 'licenses', run: openLicenses },
  {
    name: 'license-detail',
    async run(app) {
      await openLicenses(app);
      await app.tap(/^WarHub/);
    },
  },
];
