import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/scales';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../../modules/settings/settingsDocument';
import { useSetting } from '../shared/useSetting';
import { ChoiceRow } from './ChoiceRow';

export function AppearanceSection() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');

  return (
    <Section title={t('settings.appearance')}>
      <View>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_SETTINGS.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={setTheme}
          style={styles.themeControl}
        />
        <ChoiceRow
          icon={Languages}
          label={t('settings.language')}
          settingName="language"
          values={LANGUAGE_SETTINGS}
          formatValue={language => t(`settings.languages.${language}`)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  themeControl: { margin: SPACING.md, marginBottom: SPACING.xs },
});
