import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';

/** `label` names what is counted; the buttons are "Decrease <label>" and "Increase <label>". */
export function Stepper({ label, value, min = 0, max = 99, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        variant="plain"
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="bodyStrong" isNumeric style={styles.value}>
        {value}
      </Text>
      <IconButton
        label={t('common.increase', { label })}
        icon={Plus}
        variant="plain"
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  value: {
    minWidth: 20,
    marginHorizontal: -SPACING.xs,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
