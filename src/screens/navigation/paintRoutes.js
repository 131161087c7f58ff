import { PaintDetailScreen } from '../PaintDetail/PaintDetailScreen';
import { PaintSearchScreen } from '../PaintSearch/PaintSearchScreen';

export const paintRoutes = [
  { name: 'PaintDetail', component: PaintDetailScreen },
  { name: 'PaintSearch', component: PaintSearchScreen },
];
