import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useStoreState } from '../../../modules/app/useStores';
import { getOwnedPaintIds } from '../../../modules/inventory/inventorySelectors';
import { filterPaints } from '../../../modules/matching/filterPaints';
import { createFilter, findRelaxation } from '../../../modules/matching/filterSelection';

/** Explains that no paint passes `matchFilter`, and offers the change that brings paints back. */
export function NoMatches({ matchFilter: { selection, updateSelection, brandScope } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paints = useCatalog().getAllPaints();
  const ownedPaintIds = useStoreState('inventory', getOwnedPaintIds);
  const relaxation = useMemo(
    () =>
      findRelaxation(
        selection,
        candidate =>
          filterPaints(paints, createFilter(candidate, brandScope, ownedPaintIds)).length > 0,
      ),
    [selection, brandScope, paints, ownedPaintIds],
  );
  const isInventoryEmpty = selection.isOwnedOnly && ownedPaintIds.length === 0;
  const reason = isInventoryEmpty ? 'emptyInventory' : 'filtered';

  return (
    <EmptyState
      title={t(`results.noMatches.${reason}.title`)}
      message={t(`results.noMatches.${reason}.message`)}
      style={styles.state}
    >
      <Button
        label={t(`results.noMatches.relaxations.${relaxation.name}`)}
        onPress={() => updateSelection(relaxation.changes)}
      />
      {isInventoryEmpty && (
        <Button
          label={t('results.addPaints')}
          variant="secondary"
          onPress={() => navigation.navigate('AddPaint')}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 0 } });
