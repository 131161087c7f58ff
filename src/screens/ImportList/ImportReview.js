import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { planImport } from '../../modules/importExport/planImport';
import { DecidedRow } from './DecidedRow';
import { ReviewActions } from './ReviewActions';
import { ReviewSummary } from './ReviewSummary';
import { STATUS_ORDER, StatusFilter } from './StatusFilter';
import { UndecidedRow } from './UndecidedRow';

/** A row that needed a decision is a card of its own; matched rows share one. */
function createGroups(entries, status) {
  return status === 'matched'
    ? [{ key: status, items: entries }]
    : entries.map(entry => ({ key: entry.id, items: [entry] }));
}

export function ImportReview({ review }) {
  const { entries, options, decideEntries } = review;
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const brands = useCatalog().getBrands();
  const items = useStoreState('inventory', state => state.items);
  const customPaints = useStoreState('catalogOverrides', state => state.customPaints);
  const entriesByStatus = useMemo(() => groupBy(entries, 'status'), [entries]);
  const [status, setStatus] = useState(() => STATUS_ORDER.find(key => key in entriesByStatus));
  const groups = useMemo(
    () => createGroups(entriesByStatus[status], status),
    [entriesByStatus, status],
  );
  const { report } = useMemo(
    () => planImport(entries, { items, customPaints, brands, ...options }),
    [entries, items, customPaints, brands, options],
  );

  const summary = (
    <ReviewSummary
      entries={entries}
      report={report}
      mode={options.mode}
      onChangeMode={review.setMode}
    />
  );
  const actions = (
    <ReviewActions
      entries={entries}
      paintCount={report.paints.length}
      onImport={review.saveImport}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={t('transfer.review.title')} onClose={review.cancelReview} />}
      footer={!isTablet && actions}
      isScrollable={false}
      isWide
    >
      <View style={styles.columns}>
        {isTablet && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            {summary}
            {actions}
          </ScrollView>
        )}
        <View style={styles.list}>
          <GroupedList
            groups={groups}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {!isTablet && summary}
                <StatusFilter
                  entriesByStatus={entriesByStatus}
                  status={status}
                  onChangeStatus={setStatus}
                  onDecide={decideEntries}
                />
              </View>
            }
            renderItem={entry =>
              entry.choice ? (
                <DecidedRow entry={entry} onDecide={decideEntries} />
              ) : (
                <UndecidedRow entry={entry} onDecide={decideEntries} />
              )
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panel: { flexGrow: 0, width: '40%', maxWidth: 420 },
  panelContent: { gap: SPACING.md, paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
  list: { flex: 1 },
  listHeader: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
