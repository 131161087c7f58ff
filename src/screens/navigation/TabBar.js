import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { Touchable } from '../../components/Touchable';

function TabButton({ icon, labelKey, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.3 : 1.9} />
      <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
