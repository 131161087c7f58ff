import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { APP_NAME, APP_VERSION } from '../../modules/settings/appInfo';
import { AppIcon } from './AppIcon';

function Statement({ name, children }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`settings.about.${name}.title`)}>
      <Text style={styles.statement}>{t(`settings.about.${name}.text`)}</Text>
      {children}
    </Section>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<NavigationHeader title={t('settings.aboutSection')} />}>
      <View style={styles.identity}>
        <AppIcon />
        <Text variant="title" style={styles.name}>
          {APP_NAME}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('settings.about.version', { version: APP_VERSION })}
        </Text>
      </View>
      <Statement name="privacy" />
      <Statement name="accuracy" />
      <Statement name="credits">
        <ListRow
          icon={Scale}
          label={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Statement>
      <Statement name="trademarks" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.md },
  statement: { padding: SPACING.lg, fontVariant: ['proportional-nums'] },
});
