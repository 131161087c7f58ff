import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { TitleHeader } from '../../components/TitleHeader';
import { HexForm } from '../shared/HexForm';
import { LoupeIllustration } from './LoupeIllustration';

export function SourceChooser({ onOpenPhoto, onOpenHex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TitleHeader title={t('picker.source.title')} />}>
      <Card>
        <LoupeIllustration />
        <View style={styles.cardBody}>
          <Text color="textMuted">{t('picker.source.message')}</Text>
          <ButtonRow>
            <Button
              label={t('common.photo.camera')}
              icon={Camera}
              onPress={() => onOpenPhoto('camera')}
            />
            <Button
              label={t('common.photo.gallery')}
              icon={Images}
              variant="secondary"
              onPress={() => onOpenPhoto('gallery')}
            />
          </ButtonRow>
        </View>
      </Card>
      <Section title={t('picker.source.withoutPhoto')}>
        <HexForm submitLabel={t('picker.source.matchHex')} onSubmit={onOpenHex} />
        <ListRow
          icon={Search}
          label={t('picker.source.findPaint')}
          description={t('picker.source.findPaintDescription')}
          onPress={() => navigation.navigate('PaintSearch')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ cardBody: { gap: SPACING.md, padding: SPACING.lg } });
