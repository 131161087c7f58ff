import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';

/** Replaces a project's screen once the project no longer exists. */
export function DeletedProject() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState icon={Trash} title={t('projects.detail.notFound')} />
    </Screen>
  );
}
