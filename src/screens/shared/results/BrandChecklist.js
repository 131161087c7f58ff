import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Checkmark } from '../../../components/Checkmark';
import { Chip } from '../../../components/Chip';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { Touchable } from '../../../components/Touchable';
import { useCatalog } from '../../../modules/app/useCatalog';
import { searchBrands } from '../../../modules/catalog/searchBrands';
import { listMatchableBrands } from '../../../modules/matching/listMatchableBrands';

function BrandRow({ brand, isChecked, onToggle, onSelectOnly }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        feedback="highlight"
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Checkmark isChecked={isChecked} />
        <Text variant="bodyMedium" style={styles.brandName}>
          {brand.name}
        </Text>
      </Touchable>
      <Chip
        label={t('results.filter.only')}
        aria-label={t('results.filter.onlyBrand', { brandName: brand.name })}
        onPress={onSelectOnly}
      />
    </View>
  );
}

/** The content of "More brands…". `onChange` receives brand ids, or null for the preselection. */
export function BrandChecklist({ brandScope, initialBrandIds, onChange, onClose }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [brandIds, setBrandIds] = useState(initialBrandIds);
  const [query, setQuery] = useState('');
  const brands = useMemo(
    () =>
      sortBy(
        listMatchableBrands(catalog, brandScope.excludedBrandId),
        brand => !brandScope.offeredBrandIds.includes(brand.id),
      ),
    [catalog, brandScope],
  );
  const visibleBrands = searchBrands(brands, query);

  function toggleBrand(brandId) {
    const nextBrandIds = xor(brandIds, [brandId]);
    setBrandIds(nextBrandIds);
    onChange(nextBrandIds);
  }

  function applyAndClose(nextBrandIds) {
    onChange(nextBrandIds);
    onClose();
  }

  return (
    <>
      <SearchField
        placeholder={t('results.filter.searchBrands')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t(visibleBrands.length > 0 ? 'results.filter.longPressHint' : 'results.filter.noBrands')}
        </Text>
        {visibleBrands.map(brand => (
          <BrandRow
            key={brand.id}
            brand={brand}
            isChecked={brandIds.includes(brand.id)}
            onToggle={() => toggleBrand(brand.id)}
            onSelectOnly={() => applyAndClose([brand.id])}
          />
        ))}
      </ScrollView>
      <ButtonRow style={styles.footer}>
        <Button
          label={t('results.filter.reset')}
          variant="secondary"
          onPress={() => applyAndClose(null)}
        />
        <Button label={t('common.done')} onPress={() => onClose()} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  checkbox: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  brandName: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
