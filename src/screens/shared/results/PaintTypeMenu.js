import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { SPACING } from '../../../components/theme/scales';
import { FILTER_PAINT_TYPES } from '../../../modules/matching/filterSelection';
import { useSetting } from '../useSetting';

/** The content of the type sheet: the paint types, and the Hide discontinued setting. */
export function PaintTypeMenu({ selectedPaintType, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDiscontinuedHidden, setIsDiscontinuedHidden] = useSetting('isDiscontinuedHidden');

  return (
    <>
      {FILTER_PAINT_TYPES.map(paintType => (
        <CheckRow
          key={paintType}
          role="radio"
          label={t(`common.paintTypes.${paintType}`)}
          description={t(`results.filter.paintTypeHints.${paintType}`)}
          isChecked={paintType === selectedPaintType}
          onPress={() => onSelect(paintType)}
        />
      ))}
      <View style={styles.divider} />
      <SwitchRow
        label={t('results.filter.hideDiscontinued')}
        description={t('results.filter.hideDiscontinuedHint')}
        isOn={isDiscontinuedHidden}
        onChange={setIsDiscontinuedHidden}
      />
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.border },
}));
