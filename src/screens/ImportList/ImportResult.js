import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { RADII, SPACING } from '../../components/theme/scales';
import { useAnnouncement } from '../../components/useAnnouncement';
import { TransferScreen } from '../shared/transfer/TransferScreen';
import { PaintSpectrum } from './PaintSpectrum';

const COUNT_NAMES = ['addedCount', 'updatedCount', 'unchangedCount', 'skippedCount'];

export function ImportResult({ report, onUndo }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const heading = t('transfer.result.heading', { count: report.paints.length });
  useAnnouncement(heading);
  return (
    <TransferScreen
      title={t('transfer.import.title')}
      illustration={
        <PaintSpectrum
          paints={report.paints}
          height={120}
          borderRadius={RADII.card}
          style={styles.spectrum}
        />
      }
      heading={heading}
      message={t('transfer.result.message')}
      actions={
        <>
          <Button
            label={t('transfer.result.openInventory')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Inventory' }, { pop: true })}
          />
          <Button label={t('transfer.result.undo')} variant="plain" onPress={onUndo} />
        </>
      }
    >
      <Section>
        {COUNT_NAMES.filter(countName => report[countName] > 0).map(countName => (
          <ListRow
            key={countName}
            label={t(`transfer.result.counts.${countName}`)}
            value={report[countName].toLocaleString(i18n.language)}
          />
        ))}
      </Section>
    </TransferScreen>
  );
}

const styles = StyleSheet.create({
  spectrum: { alignSelf: 'stretch', marginVertical: SPACING.md },
});
