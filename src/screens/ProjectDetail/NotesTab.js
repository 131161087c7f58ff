import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';

export function NotesTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function editNotes() {
    navigation.navigate('ProjectForm', { projectId: project.id, focusedField: 'notes' });
  }

  if (project.notes.trim() === '') {
    return (
      <EmptyState
        icon={NotebookPen}
        title={t('projects.notes.emptyTitle')}
        message={t('projects.notes.emptyMessage')}
      >
        <Button
          label={t('projects.notes.add')}
          icon={Pencil}
          variant="secondary"
          onPress={editNotes}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <Text selectable style={styles.notes}>
          {project.notes}
        </Text>
      </Card>
      <Button
        label={t('projects.notes.edit')}
        icon={Pencil}
        variant="secondary"
        onPress={editNotes}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg }, notes: { lineHeight: 23 } });
