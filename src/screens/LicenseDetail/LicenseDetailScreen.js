import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NavigationHeader } from '../../components/NavigationHeader';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { useServices } from '../../modules/app/useServices';
import { LICENSE_NOTICES, splitLicenseParagraphs } from '../../modules/settings/licenseNotices';

export function LicenseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useOverlays();
  const { name, licenseName, url, text } =
    LICENSE_NOTICES[route.params.groupName][route.params.index];
  const paragraphs = splitLicenseParagraphs(
    text ?? t('settings.licenses.textOnWebsite', { licenseName }),
  );

  function openWebsite() {
    links.openUrl(url).catch(() => showToast({ message: t('settings.licenses.openFailed') }));
  }

  return (
    <Screen header={<NavigationHeader title={name} />}>
      <Card style={styles.notice}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="caption" selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
      {url && (
        <Button
          label={t('settings.licenses.openWebsite')}
          icon={ExternalLink}
          variant="secondary"
          onPress={openWebsite}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACING.md, padding: SPACING.lg } });
