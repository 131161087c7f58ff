import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { TitleHeader } from '../../components/TitleHeader';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PaintingSection } from './PaintingSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];

  return (
    <Screen isWide header={<TitleHeader title={t('settings.title')} />}>
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={columnStyle}>
          <AppearanceSection />
          <PaintingSection />
        </View>
        <View style={columnStyle}>
          <DataSection />
          <AboutSection />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
