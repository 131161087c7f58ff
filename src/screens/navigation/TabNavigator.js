import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pipette from 'lucide-react-native/icons/pipette';
import Settings2 from 'lucide-react-native/icons/settings-2';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { InventoryScreen } from '../Inventory/InventoryScreen';
import { PickerScreen } from '../Picker/PickerScreen';
import { ProjectsScreen } from '../Projects/ProjectsScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    icon: LayoutGrid,
    labelKey: 'common.tabs.dashboard',
  },
  { name: 'Picker', component: PickerScreen, icon: Pipette, labelKey: 'common.tabs.picker' },
  {
    name: 'Projects',
    component: ProjectsScreen,
    icon: SwatchBook,
    labelKey: 'common.tabs.projects',
  },
  {
    name: 'Inventory',
    component: InventoryScreen,
    icon: LibraryBig,
    labelKey: 'common.tabs.inventory',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    icon: Settings2,
    labelKey: 'common.tabs.settings',
  },
];

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ name, component, ...options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
