import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MediaTextButton } from '../../../components/MediaTextButton';
import { SPACING } from '../../../components/theme/scales';

const STEP_SIZES = [1, 10, 100];
const DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
];

/** Buttons that do what the photo's gestures do. `onNudge` receives an offset in pixels. */
export function NudgePad({ onNudge, onZoom }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const stepSize = STEP_SIZES[stepIndex];
  return (
    <View style={styles.pad}>
      <MediaTextButton
        label={t('picker.nudge.stepLabel', { count: stepSize })}
        text={t('picker.nudge.step', { stepSize })}
        onPress={() => setStepIndex((stepIndex + 1) % STEP_SIZES.length)}
      />
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          label={t(`picker.nudge.${name}`)}
          icon={icon}
          variant="media"
          onPress={() => onNudge({ x: x * stepSize, y: y * stepSize })}
        />
      ))}
      <IconButton label={t('picker.nudge.zoom')} icon={ZoomIn} variant="media" onPress={onZoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.xs },
});
