import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GroupHeader } from './GroupHeader';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';
import { useIsNarrow } from './theme/useIsNarrow';

// FlashList would otherwise follow the first visible row when the list is sorted or filtered.
const SCROLL_ANCHORING = { disabled: true };

function getId(item) {
  return item.id;
}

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
  const isNarrow = useIsNarrow();
  const rows = useMemo(
    () => flattenGroups(groups, columnCount, getItemKey),
    [groups, columnCount, getItemKey],
  );

  function renderItems({ items, isFirst, isLast }) {
    const cardStyle = [
      styles.card,
      isFirst && styles.cardTop,
      isLast && styles.cardBottom,
      !isNarrow && styles.insetCard,
    ];
    return (
      <View style={isGrid ? styles.grid : cardStyle}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View
            key={columnIndex}
            style={[styles.cell, !isGrid && columnIndex > 0 && styles.dividedCell]}
          >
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
        row.type === 'header' ? <GroupHeader group={row.group} /> : renderItems(row)
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  grid: { flexDirection: 'row', gap: 6, paddingBottom: 6, paddingHorizontal: SPACING.lg },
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
  insetCard: { marginHorizontal: SPACING.lg },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: { flex: 1, justifyContent: 'center' },
}));
