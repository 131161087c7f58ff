import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useInventoryExport } from '../shared/transfer/useInventoryExport';
import { useLastBackupLabel } from '../shared/useLastBackupLabel';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportInventory = useInventoryExport();
  const lastBackupLabel = useLastBackupLabel();

  return (
    <Section title={t('settings.data')}>
      <ListRow
        icon={Archive}
        label={t('settings.backUp')}
        value={lastBackupLabel}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        label={t('settings.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon={FileInput}
        label={t('settings.importList')}
        onPress={() => navigation.navigate('ImportList')}
      />
      <ListRow
        icon={FileOutput}
        label={t('settings.exportInventory')}
        onPress={() => exportInventory()}
      />
    </Section>
  );
}
