import { useNavigation } from '@react-navigation/native';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorStrip } from '../../components/ColorStrip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';

const SPECTRUM = [
  '#660000',
  '#960C09',
  '#C01411',
  '#EE6C22',
  '#FBB81C',
  '#3FAE46',
  '#0F702A',
  '#0C6470',
  '#3877BF',
  '#0F3D7C',
  '#45125A',
].map(hex => ({ hex }));

export function AnalyseCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  return (
    <Card>
      <ColorStrip paints={SPECTRUM} height={isTablet ? 200 : 64} />
      <View style={styles.content}>
        <Text color="textMuted">{t('projects.dashboard.analyseHint')}</Text>
        <Button
          label={t('projects.dashboard.analyseImage')}
          icon={Pipette}
          onPress={() => navigation.navigate('Picker')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg } });
