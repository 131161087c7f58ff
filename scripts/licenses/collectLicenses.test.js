import appLicenses from '../../assets/licenses/appLicenses.json';
import { dependencies } from '../../package.json';
import { collectLicenses } from './collectLicenses';

test('appLicenses.json is up to date (npm run licenses:build rewrites it)', () => {
  expect(appLicenses).toEqual(collectLicenses());
});

test('every runtime dependency has a notice', () => {
  const names = collectLicenses().libraries.map(library => library.name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
