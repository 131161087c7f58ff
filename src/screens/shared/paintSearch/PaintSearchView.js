import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { PaintRow } from '../../../components/PaintRow';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../components/theme/scales';
import { OwnedBadge } from '../OwnedBadge';
import { usePaintSearch } from './usePaintSearch';

/**
 * A catalog search field above its results.
 *
 * @param onSelect Called with the paint of a tapped row.
 * @param renderAction Optional; returns the control beside a paint's row.
 * @param idleContent Optional; replaces the hint that is shown while the field is empty.
 * @param noResultsAction Optional; the button below "No paints found".
 */
export function PaintSearchView({
  initialQuery,
  autoFocus = true,
  onSelect,
  renderAction,
  idleContent,
  noResultsAction,
}) {
  const { t } = useTranslation();
  const { query, setQuery, searchedQuery, paints } = usePaintSearch(initialQuery);
  const isIdle = searchedQuery === '';
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchedQuery]);

  const emptyState = isIdle ? (
    <EmptyState
      icon={Search}
      title={t('common.paintSearch.idleTitle')}
      message={t('common.paintSearch.idleMessage')}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('common.paintSearch.noResultsTitle')}
      message={t('common.paintSearch.noResultsMessage', { query: searchedQuery })}
    >
      {noResultsAction}
    </EmptyState>
  );

  return (
    <View style={styles.view}>
      <SearchField
        placeholder={t('common.paintSearch.placeholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        style={styles.field}
      />
      {isIdle && idleContent ? (
        idleContent
      ) : (
        <FlashList
          ref={listRef}
          maintainVisibleContentPosition={{ disabled: true }}
          data={paints}
          keyExtractor={paint => paint.id}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={emptyState}
          renderItem={({ item: paint }) => (
            <PaintRow
              paint={paint}
              badge={<OwnedBadge paintId={paint.id} />}
              action={renderAction?.(paint)}
              onPress={() => onSelect(paint)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
