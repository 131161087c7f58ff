import { BackupScreen } from '../Backup/BackupScreen';
import { ImportListScreen } from '../ImportList/ImportListScreen';
import { RestoreScreen } from '../Restore/RestoreScreen';

export const transferRoutes = [
  { name: 'ImportList', component: ImportListScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'Restore', component: RestoreScreen },
];
