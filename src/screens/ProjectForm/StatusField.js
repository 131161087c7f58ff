import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { PROJECT_STATUSES } from '../../modules/projects/project';

export function StatusField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'status' });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {t('projects.form.status')}
      </Text>
      <SegmentedControl
        label={t('projects.form.status')}
        options={PROJECT_STATUSES.map(value => ({ value, label: t(`projects.status.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
