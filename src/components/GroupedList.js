import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './theme/scales';

// FlashList would otherwise follow the first visible row when the list is sorted or filtered.
const SCROLL_ANCHORING = { disabled: true };

function flattenGroups(groups, columnCount, getItemKey) {
  return groups.flatMap(group => {
    const rows = chunk(group.items, columnCount).map((items, index, chunks) => ({
      type: 'items',
      key: getItemKey(items[0]),
      items,
      isFirst: index === 0,
      isLast: index === chunks.length - 1,
    }));
    return group.title ? [{ type: 'header', key: `header:${group.key}`, group }, ...rows] : rows;
  });
}

/**
 * A virtualised list of `groups` (`[{key, title, summary, action, items}]`) in `columnCount`
 * columns. A group is a card, unless `isGrid`, and has a header if it has a title. Other props go
 * to the FlashList.
 */
export function GroupedList({
  groups,
  columnCount = 1,
  isGrid,
  getItemKey = getId,
  renderItem,
  ...props
}) {
  const styles = useStyles();
  const rows = useMemo(
    () => flattenGroups(groups, columnCount, getItemKey),
    [groups, columnCount, getItemKey],
  );

  function renderHeader({ title, summary, action }) {
    return (
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
        {action}
      </View>
    );
  }

  function renderItems({ items, isFirst, isLast }) {
    const cardStyle = [styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom];
    return (
      <View style={isGrid ? styles.grid : cardStyle}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {columnIndex < items.length && renderItem(items[columnIndex])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'header' ? renderHeader(row.group) : renderItems(row)
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

function getId(item) {
  return item.id;
}

const useStyles = createUseStyles(colors => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  grid: { flexDirection: 'row', gap: 6, paddingBottom: 6 },
  // Rows overlap by 1, because fractional row heights would leave seams in the card.
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginBottom: -1,
    paddingBottom: 1,
    backgroundColor: colors.surface,
  },
  cardTop: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cardBottom: {
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  cell: { flex: 1, justifyContent: 'center' },
}));
