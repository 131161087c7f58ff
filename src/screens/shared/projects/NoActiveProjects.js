import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../components/theme/scales';
import { SwatchFan } from './SwatchFan';

export function NoActiveProjects({ isWholeScreen = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<SwatchFan scale={isWholeScreen ? 1 : 0.7} />}
      style={!isWholeScreen && styles.compact}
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

const styles = StyleSheet.create({ compact: { gap: SPACING.md, paddingVertical: SPACING.lg } });
