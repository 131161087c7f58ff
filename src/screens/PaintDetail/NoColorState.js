import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useColorCorrection } from './useColorCorrection';

/** Replaces the results of a product with no color, and offers to give it one. */
export function NoColorState({ paint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sampleSwatch } = useColorCorrection(paint);
  const editPaint = () => navigation.navigate('CustomPaintForm', { paintId: paint.id });

  return (
    <EmptyState
      icon={Droplet}
      title={t('results.detail.noColor.title')}
      message={t('results.detail.noColor.message')}
    >
      {!paint.isMissing && (
        <Button
          label={t('results.detail.noColor.addColor')}
          icon={Pipette}
          variant="secondary"
          onPress={paint.isCustom ? editPaint : sampleSwatch}
        />
      )}
    </EmptyState>
  );
}
