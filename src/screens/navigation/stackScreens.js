import { AboutScreen } from '../About/AboutScreen';
import { AddPaintScreen } from '../AddPaint/AddPaintScreen';
import { BackupScreen } from '../Backup/BackupScreen';
import { CategoriesScreen } from '../Categories/CategoriesScreen';
import { ConvertPaletteScreen } from '../ConvertPalette/ConvertPaletteScreen';
import { CustomPaintFormScreen } from '../CustomPaintForm/CustomPaintFormScreen';
import { FavouriteBrandsScreen } from '../FavouriteBrands/FavouriteBrandsScreen';
import { ImportListScreen } from '../ImportList/ImportListScreen';
import { LicenseDetailScreen } from '../LicenseDetail/LicenseDetailScreen';
import { LicensesScreen } from '../Licenses/LicensesScreen';
import { PaintChecklistScreen } from '../PaintChecklist/PaintChecklistScreen';
import { PaintDetailScreen } from '../PaintDetail/PaintDetailScreen';
import { PaintSearchScreen } from '../PaintSearch/PaintSearchScreen';
import { ProjectDetailScreen } from '../ProjectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../ProjectForm/ProjectFormScreen';
import { RestoreScreen } from '../Restore/RestoreScreen';
import { ScanBarcodeScreen } from '../ScanBarcode/ScanBarcodeScreen';
import { ScanLabelScreen } from '../ScanLabel/ScanLabelScreen';
import { ShoppingListScreen } from '../ShoppingList/ShoppingListScreen';
import { TabNavigator } from './TabNavigator';

/** The screens of the root stack, by route name. The first is the initial route. */
export const STACK_SCREENS = {
  Tabs: TabNavigator,
  About: AboutScreen,
  AddPaint: AddPaintScreen,
  Backup: BackupScreen,
  Categories: CategoriesScreen,
  ConvertPalette: ConvertPaletteScreen,
  CustomPaintForm: CustomPaintFormScreen,
  FavouriteBrands: FavouriteBrandsScreen,
  ImportList: ImportListScreen,
  LicenseDetail: LicenseDetailScreen,
  Licenses: LicensesScreen,
  PaintChecklist: PaintChecklistScreen,
  PaintDetail: PaintDetailScreen,
  PaintSearch: PaintSearchScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  Restore: RestoreScreen,
  ScanBarcode: ScanBarcodeScreen,
  ScanLabel: ScanLabelScreen,
  ShoppingList: ShoppingListScreen,
};
