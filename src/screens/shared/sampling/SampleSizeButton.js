import { useTranslation } from 'react-i18next';
import { MediaTextButton } from '../../../components/MediaTextButton';
import { SAMPLE_SIZES } from '../../../modules/settings/settingsDocument';
import { useSetting } from '../useSetting';

/** Cycles through 1×1, 3×3 and 5×5. */
export function SampleSizeButton() {
  const { t } = useTranslation();
  const [sampleSize, setSampleSize] = useSetting('sampleSize');
  const nextSize = SAMPLE_SIZES[(SAMPLE_SIZES.indexOf(sampleSize) + 1) % SAMPLE_SIZES.length];
  const text = `${sampleSize}×${sampleSize}`;
  return (
    <MediaTextButton
      label={t('picker.sampleSize', { size: text })}
      text={text}
      onPress={() => setSampleSize(nextSize)}
    />
  );
}
