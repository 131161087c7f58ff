import { CategoriesScreen } from '../Categories/CategoriesScreen';
import { ConvertPaletteScreen } from '../ConvertPalette/ConvertPaletteScreen';
import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { ProjectDetailScreen } from '../ProjectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../ProjectForm/ProjectFormScreen';
import { ProjectsScreen } from '../Projects/ProjectsScreen';

export const projectTabs = { Dashboard: DashboardScreen, Projects: ProjectsScreen };

export const projectRoutes = [
  { name: 'ProjectForm', component: ProjectFormScreen },
  { name: 'ProjectDetail', component: ProjectDetailScreen },
  { name: 'ConvertPalette', component: ConvertPaletteScreen },
  { name: 'Categories', component: CategoriesScreen },
];
