import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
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
 * @param renderAction Optional; returns the control beside a paint's row. Its second argument
 *   selects the query, so that the next keystroke replaces it.
 * @param idleContent Optional; replaces the hint that is shown while the field is empty.
 * @param renderMissingPaintAction Optional; given the query, returns a button for a paint that the
 *   catalog lacks. It follows the results or "No paints found".
 */
export function PaintSearchView({
  initialQuery,
  autoFocus = true,
  onSelect,
  renderAction,
  idleContent,
  renderMissingPaintAction,
}) {
  const { t } = useTranslation();
  const { query, setQuery, searchedQuery, paints } = usePaintSearch(initialQuery);
  const isIdle = searchedQuery === '';
  const listRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchedQuery]);

  function selectQuery() {
    inputRef.current.setSelection?.(0, query.length);
  }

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
    />
  );

  return (
    <View style={styles.view}>
      <SearchField
        ref={inputRef}
        selectTextOnFocus
        placeholder={t('common.paintSearch.placeholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        style={styles.field}
      />
      {isIdle && idleContent ? (
        idleContent
      ) : (
        // Not FlashList, which mutates its state while rendering: the results are deferred, so the
        // next keystroke can interrupt their render.
        <FlatList
          ref={listRef}
          windowSize={5}
          data={paints}
          keyExtractor={paint => paint.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={emptyState}
          ListFooterComponent={renderMissingPaintAction?.(searchedQuery)}
          ListFooterComponentStyle={styles.footer}
          renderItem={({ item: paint }) => (
            <PaintRow
              paint={paint}
              badge={<OwnedBadge paintId={paint.id} />}
              action={renderAction?.(paint, selectQuery)}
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
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
