import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { SPACING } from '../../../components/theme/scales';
import { FILTER_PAINT_TYPES } from '../../../modules/matching/filterSelection';

/** The content of the type sheet. `onChange` receives the changed fields of the selection. */
export function PaintTypeMenu({ initialSelection, onChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDiscontinuedHidden, setIsDiscontinuedHidden] = useState(
    initialSelection.isDiscontinuedHidden,
  );

  function selectPaintType(paintType) {
    onChange({ paintType });
    onClose();
  }

  function changeDiscontinued(isHidden) {
    setIsDiscontinuedHidden(isHidden);
    onChange({ isDiscontinuedHidden: isHidden });
  }

  return (
    <>
      {FILTER_PAINT_TYPES.map(paintType => (
        <CheckRow
          key={paintType}
          role="radio"
          label={t(`common.paintTypes.${paintType}`)}
          description={t(`results.filter.paintTypeHints.${paintType}`)}
          isChecked={paintType === initialSelection.paintType}
          onPress={() => selectPaintType(paintType)}
        />
      ))}
      <View style={styles.divider} />
      <SwitchRow
        label={t('results.filter.hideDiscontinued')}
        isOn={isDiscontinuedHidden}
        onChange={changeDiscontinued}
      />
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.border },
}));
