import { useNavigation } from '@react-navigation/native';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorStrip } from '../../components/ColorStrip';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';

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

export function AnalyseCard({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={style}>
      <ColorStrip paints={SPECTRUM} height={64} style={styles.strip} />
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

const styles = StyleSheet.create({
  strip: { flexGrow: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
