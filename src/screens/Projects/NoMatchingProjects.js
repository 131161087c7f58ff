import Archive from 'lucide-react-native/icons/archive';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoActiveProjects } from '../shared/projects/NoActiveProjects';

export function NoMatchingProjects({ status, categoryId, onClearCategory }) {
  const { t } = useTranslation();
  if (categoryId !== null) {
    return (
      <EmptyState
        icon={Tags}
        title={t('projects.list.noResultsTitle')}
        message={t(`projects.list.noResultsMessage.${status}`)}
      >
        <Button label={t('projects.list.showAll')} variant="secondary" onPress={onClearCategory} />
      </EmptyState>
    );
  }
  if (status === 'archived') {
    return (
      <EmptyState
        icon={Archive}
        title={t('projects.list.noArchivedTitle')}
        message={t('projects.list.noArchivedMessage')}
      />
    );
  }
  return <NoActiveProjects />;
}
