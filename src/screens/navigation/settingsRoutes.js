import { AboutScreen } from '../About/AboutScreen';
import { FavouriteBrandsScreen } from '../FavouriteBrands/FavouriteBrandsScreen';
import { LicenseDetailScreen } from '../LicenseDetail/LicenseDetailScreen';
import { LicensesScreen } from '../Licenses/LicensesScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';

export const settingsTabs = { Settings: SettingsScreen };

export const settingsRoutes = [
  { name: 'FavouriteBrands', component: FavouriteBrandsScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'LicenseDetail', component: LicenseDetailScreen },
];
