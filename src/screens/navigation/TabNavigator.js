import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pipette from 'lucide-react-native/icons/pipette';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { PickerScreen } from '../Picker/PickerScreen';
import { inventoryTabs } from './inventoryRoutes';
import { projectTabs } from './projectRoutes';
import { settingsTabs } from './settingsRoutes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const COMPONENTS = { Picker: PickerScreen, ...projectTabs, ...inventoryTabs, ...settingsTabs };
const TABS = [
  { name: 'Dashboard', icon: LayoutGrid, labelKey: 'common.tabs.dashboard' },
  { name: 'Picker', icon: Pipette, labelKey: 'common.tabs.picker' },
  { name: 'Projects', icon: SwatchBook, labelKey: 'common.tabs.projects' },
  { name: 'Inventory', icon: LibraryBig, labelKey: 'common.tabs.inventory' },
  { name: 'Settings', icon: Settings2, labelKey: 'common.tabs.settings' },
];

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.filter(({ name }) => COMPONENTS[name]).map(({ name, ...options }) => (
        <Tab.Screen key={name} name={name} component={COMPONENTS[name]} options={options} />
      ))}
    </Tab.Navigator>
  );
}
