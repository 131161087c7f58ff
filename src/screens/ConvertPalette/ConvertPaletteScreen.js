import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { useOverlays } from '../../components/overlays/useOverlays';
import { PaintRow } from '../../components/PaintRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { applyPaintSwaps, revertPaintSwaps } from '../../modules/projects/applyPaintSwaps';
import { getPalettePaints } from '../../modules/projects/palettePaints';
import { OwnedBadge } from '../shared/OwnedBadge';
import { ConversionPreview } from './ConversionPreview';
import { LineChips } from './LineChips';
import { SwapRow } from './SwapRow';
import { TargetChips } from './TargetChips';
import { usePaletteConversion } from './usePaletteConversion';

export function ConvertPaletteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { projectId } = route.params;
  const editPalette = useStoreState('projects', state => state.editPalette);
  const catalog = useCatalog();
  const conversion = usePaletteConversion(projectId);
  const { entries, plan, brand, lines, selectTarget, acceptedSwaps } = conversion;

  function applyConversion() {
    navigation.goBack();
    editPalette(projectId, currentEntries =>
      applyPaintSwaps(currentEntries, acceptedSwaps, catalog),
    );
    showToast({
      message: t('projects.convert.applied', { count: acceptedSwaps.length }),
      actionLabel: t('common.undo'),
      onAction: () =>
        editPalette(projectId, currentEntries => revertPaintSwaps(currentEntries, entries)),
    });
  }

  return (
    <Screen
      header={<NavigationHeader title={t('projects.convert.title')} />}
      footer={
        <Button
          label={t('projects.convert.apply', { count: acceptedSwaps.length })}
          isDisabled={acceptedSwaps.length === 0}
          onPress={applyConversion}
        />
      }
    >
      <View style={styles.targets}>
        <TargetChips
          brand={brand}
          onSelect={selectedBrand => selectTarget({ brand: selectedBrand, lines: [] })}
        />
        {brand && (
          <LineChips
            key={brand.id}
            brandId={brand.id}
            lines={lines}
            onChange={selectedLines => selectTarget({ brand, lines: selectedLines })}
          />
        )}
      </View>
      <ConversionPreview paints={getPalettePaints(catalog, entries)} swaps={acceptedSwaps} />
      {plan.swaps.length === 0 ? (
        <Banner
          message={t(
            conversion.hasCandidates
              ? 'projects.convert.nothingToSwap'
              : 'projects.convert.emptyShelf',
          )}
        />
      ) : (
        <Section title={t('projects.convert.swaps')} footnote={t('projects.convert.swapsFootnote')}>
          {plan.swaps.map(swap => (
            <SwapRow
              key={swap.paint.id}
              swap={swap}
              isAccepted={acceptedSwaps.includes(swap)}
              onToggle={() => conversion.toggleSwap(swap)}
            />
          ))}
        </Section>
      )}
      <PaintSection
        title={t('projects.convert.unmatched')}
        footnote={t('projects.convert.unmatchedFootnote')}
        paints={plan.unmatchedPaints}
      />
      <PaintSection
        title={
          brand
            ? t('projects.convert.keptBrand', { brandName: brand.name })
            : t('projects.convert.keptOwned')
        }
        paints={plan.keptPaints}
      />
    </Screen>
  );
}

function PaintSection({ paints, ...props }) {
  if (paints.length === 0) return null;
  return (
    <Section {...props}>
      {paints.map(paint => (
        <PaintRow key={paint.id} paint={paint} badge={<OwnedBadge paintId={paint.id} />} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ targets: { gap: SPACING.sm, marginHorizontal: -SPACING.lg } });
