import union from 'lodash/union';
import xor from 'lodash/xor';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useServices } from '../../../modules/app/useServices';
import { toggleOwnedOnly } from '../../../modules/matching/filterSelection';
import { BrandChecklist } from './BrandChecklist';
import { PaintTypeMenu } from './PaintTypeMenu';

/** `matchFilter` comes from useMatchFilter. A long press on a brand selects that brand alone. */
export function MatchFilterChips({ matchFilter, style }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const { haptics } = useServices();
  const catalog = useCatalog();
  const { filter, selection, updateSelection, brandScope } = matchFilter;
  const brands = union(brandScope.offeredBrandIds, filter.brandIds)
    .map(brandId => catalog.getBrands().find(brand => brand.id === brandId))
    .filter(Boolean);
  const typeLabel = t(`common.paintTypes.${selection.paintType}`);

  function selectOnlyBrand(brandId) {
    haptics.triggerLightImpact();
    updateSelection({ brandIds: [brandId] });
  }

  function openTypeMenu() {
    showSheet({
      title: t('results.filter.paintType'),
      renderContent: close => (
        <PaintTypeMenu
          selectedPaintType={selection.paintType}
          onSelect={paintType => {
            updateSelection({ paintType });
            close();
          }}
        />
      ),
    });
  }

  function openBrandChecklist() {
    showSheet({
      title: t('results.filter.brands'),
      isFullHeight: true,
      renderContent: close => (
        <BrandChecklist
          brandScope={brandScope}
          initialBrandIds={filter.brandIds}
          onChange={brandIds => updateSelection({ brandIds })}
          onClose={close}
        />
      ),
    });
  }

  return (
    <ChipRow style={style}>
      <Chip
        label={t('results.filter.ownedOnly')}
        isSelected={selection.isOwnedOnly}
        onPress={() => updateSelection(toggleOwnedOnly(selection))}
      />
      <Chip
        label={typeLabel}
        aria-label={t('results.filter.currentPaintType', { paintType: typeLabel })}
        icon={ChevronDown}
        onPress={openTypeMenu}
      />
      <Chip
        label={t('common.all')}
        isSelected={filter.brandIds.length === 0}
        onPress={() => updateSelection({ brandIds: [] })}
      />
      {brands.map(brand => (
        <Chip
          key={brand.id}
          label={brand.name}
          isSelected={filter.brandIds.includes(brand.id)}
          onPress={() => updateSelection({ brandIds: xor(filter.brandIds, [brand.id]) })}
          onLongPress={() => selectOnlyBrand(brand.id)}
        />
      ))}
      <Chip label={t('results.filter.moreBrands')} onPress={openBrandChecklist} />
    </ChipRow>
  );
}
