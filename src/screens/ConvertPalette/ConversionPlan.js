import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useOverlays } from '../../components/overlays/useOverlays';
import { PaintRow } from '../../components/PaintRow';
import { Section } from '../../components/Section';
import { useCatalog } from '../../modules/app/useCatalog';
import { getPalettePaints } from '../../modules/projects/palettePaints';
import { OwnedBadge } from '../shared/OwnedBadge';
import { MatchRow } from '../shared/results/MatchRow';
import { ConversionPreview } from './ConversionPreview';
import { SwapRow } from './SwapRow';

/** The preview, the swaps and the unchanged paints of a usePaletteConversion result. */
export function ConversionPlan({ conversion }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { showSheet } = useOverlays();
  const { entries, plan, brand, acceptedSwaps } = conversion;

  async function showReplacements(paint) {
    const matches = conversion.getReplacements(paint);
    const chosenMatch = await showSheet({
      title: t('projects.convert.replaces', { name: paint.name }),
      renderContent: close =>
        matches.map(match => (
          <MatchRow key={match.paint.id} {...match} color={paint} onPress={() => close(match)} />
        )),
    });
    if (chosenMatch) conversion.chooseMatch(paint, chosenMatch);
  }

  return (
    <>
      <ConversionPreview paints={getPalettePaints(catalog, entries)} swaps={acceptedSwaps} />
      {plan.swaps.length === 0 ? (
        <Banner message={t('projects.convert.nothingToSwap')} />
      ) : (
        <Section title={t('projects.convert.swaps')} footnote={t('projects.convert.swapsFootnote')}>
          {plan.swaps.map(swap => (
            <SwapRow
              key={swap.paint.id}
              swap={swap}
              isAccepted={acceptedSwaps.includes(swap)}
              onAcceptanceChange={isAccepted => conversion.setAcceptance(swap.paint, isAccepted)}
              onShowReplacements={() => showReplacements(swap.paint)}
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
    </>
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
