import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SwatchFan } from './SwatchFan';

export function NoActiveProjects({ isWholeScreen = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={isWholeScreen && <SwatchFan />}
      title={t('projects.list.emptyTitle')}
      message={t('projects.list.emptyMessage')}
    >
      <Button
        label={t('projects.newProject')}
        icon={Plus}
        variant={isWholeScreen ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('ProjectForm')}
      />
    </EmptyState>
  );
}
