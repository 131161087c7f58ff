import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { useTheme } from '../../components/theme/ThemeProvider';
import { useProjectActions } from './useProjectActions';

/** Floats over the top of the screen, with an opaque background unless `isOverPhoto`. */
export function DetailHeader({ project, isOverPhoto, hasTitle, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showProjectActions = useProjectActions(project);
  const variant = isOverPhoto ? 'media' : 'muted';
  return (
    <View style={[styles.header, { width, paddingTop: insets.top }, !isOverPhoto && styles.opaque]}>
      {isOverPhoto && <StatusBarScrim height={insets.top} />}
      <NavigationHeader title={hasTitle ? project.name : null} buttonVariant={variant}>
        <IconButton
          label={t('projects.detail.actions')}
          icon={Ellipsis}
          variant={variant}
          onPress={showProjectActions}
        />
      </NavigationHeader>
    </View>
  );
}

/** Keeps the theme's status bar legible over a photo of any brightness. */
function StatusBarScrim({ height }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const useStyles = createUseStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  scrim: { position: 'absolute', top: 0, pointerEvents: 'none' },
}));
