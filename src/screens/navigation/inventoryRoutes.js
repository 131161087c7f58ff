import { AddPaintScreen } from '../AddPaint/AddPaintScreen';
import { CustomPaintFormScreen } from '../CustomPaintForm/CustomPaintFormScreen';
import { InventoryScreen } from '../Inventory/InventoryScreen';
import { PaintChecklistScreen } from '../PaintChecklist/PaintChecklistScreen';
import { ScanBarcodeScreen } from '../ScanBarcode/ScanBarcodeScreen';
import { ScanLabelScreen } from '../ScanLabel/ScanLabelScreen';
import { ShoppingListScreen } from '../ShoppingList/ShoppingListScreen';

export const inventoryTabs = { Inventory: InventoryScreen };

export const inventoryRoutes = [
  { name: 'AddPaint', component: AddPaintScreen },
  { name: 'PaintChecklist', component: PaintChecklistScreen },
  { name: 'ScanBarcode', component: ScanBarcodeScreen },
  { name: 'ScanLabel', component: ScanLabelScreen },
  { name: 'CustomPaintForm', component: CustomPaintFormScreen },
  { name: 'ShoppingList', component: ShoppingListScreen },
];
