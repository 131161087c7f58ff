import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LICENSE_NOTICES } from '../../modules/settings/licenseNotices';

export function LicensesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<NavigationHeader title={t('settings.licenses.title')} />}>
      {Object.entries(LICENSE_NOTICES).map(([groupName, notices]) => (
        <Section key={groupName} title={t(`settings.licenses.groups.${groupName}`)}>
          {notices.map(({ name, licenseName }, index) => (
            <ListRow
              key={name}
              label={name}
              description={licenseName}
              onPress={() => navigation.navigate('LicenseDetail', { groupName, index })}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
