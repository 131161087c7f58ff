import { StyleSheet, View } from 'react-native';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { useIsTablet } from '../../../components/theme/useIsTablet';

/**
 * One step of an import, backup or restore: an `illustration`, a `heading` and a `message`, then
 * `children` and `actions`. On a tablet the last two form a second column.
 */
export function TransferScreen({ title, illustration, heading, message, actions, children }) {
  const isTablet = useIsTablet();
  const hasColumns = isTablet && Boolean(children);
  return (
    <Screen header={<NavigationHeader title={title} />} footer={!isTablet && actions} isWide>
      <View style={[styles.content, (isTablet || !children) && styles.centered]}>
        <View style={hasColumns ? styles.columns : styles.stack}>
          <View style={[styles.introduction, hasColumns && styles.column]}>
            {illustration}
            <Text role="heading" variant="title" style={styles.text}>
              {heading}
            </Text>
            <Text color="textMuted" style={styles.text}>
              {message}
            </Text>
          </View>
          <View style={[styles.details, hasColumns && styles.column]}>
            {children}
            {isTablet && actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  centered: { justifyContent: 'center' },
  stack: { width: '100%', maxWidth: 480, gap: SPACING.xl },
  columns: {
    width: '100%',
    maxWidth: 960,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  column: { flex: 1 },
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  text: { maxWidth: 360, textAlign: 'center' },
  details: { gap: SPACING.lg },
  actions: { gap: SPACING.sm },
});
