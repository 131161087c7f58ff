import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { applyPaintSwaps, revertPaintSwaps } from '../../modules/projects/applyPaintSwaps';
import { ConversionPlan } from './ConversionPlan';
import { LineChips } from './LineChips';
import { TargetChips } from './TargetChips';
import { usePaletteConversion } from './usePaletteConversion';

export function ConvertPaletteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { projectId } = route.params;
  const editPalette = useStoreState('projects', state => state.editPalette);
  const catalog = useCatalog();
  const conversion = usePaletteConversion(projectId);
  const { entries, brand, lines, selectTarget, acceptedSwaps } = conversion;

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
      {conversion.hasCandidates ? (
        <ConversionPlan conversion={conversion} />
      ) : (
        <EmptyState
          icon={LibraryBig}
          title={t('projects.convert.emptyInventoryTitle')}
          message={t('projects.convert.emptyInventoryMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ targets: { gap: SPACING.sm, marginHorizontal: -SPACING.lg } });
