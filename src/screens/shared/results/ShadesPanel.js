import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ColorStrip } from '../../../components/ColorStrip';
import { RADII, SPACING } from '../../../components/theme/scales';
import { usePaintMatcher } from '../../../modules/app/usePaintMatcher';
import { buildToneRamp } from '../../../modules/matching/buildToneRamp';
import { createToneDraft } from '../../../modules/projects/entryDrafts';
import { convertRgbToHex } from '../../../utils/color/hex';
import { NoMatches } from './NoMatches';
import { ResultNote } from './ResultNote';
import { ToneRow } from './ToneRow';

const FULL_RAMP_LENGTH = 5;

/** Paints from deep shade to edge highlight, and a wash, for a sample or a paint. */
export function ShadesPanel({ source, matchFilter, actions }) {
  const { t } = useTranslation();
  const matcher = usePaintMatcher();
  const { filter } = matchFilter;
  const rampSource = source.paint ?? source.color;
  const { steps, wash } = useMemo(
    () => buildToneRamp(matcher, rampSource, filter),
    [matcher, rampSource, filter],
  );
  const hasCandidates = matcher.rankPaints(rampSource.lab, { ...filter, limit: 1 }).length > 0;
  const rows = [...steps, { role: 'wash', paint: wash }];
  const filledRows = rows.filter(step => step.paint);

  function createDraft(step) {
    return createToneDraft(source, step, t(`results.shades.entryLabels.${step.role}`));
  }

  if (!hasCandidates) return <NoMatches matchFilter={matchFilter} />;
  return (
    <>
      <ColorStrip
        label={t('results.shades.ramp')}
        paints={steps.map(step => step.paint ?? { hex: convertRgbToHex(step.targetRgb) })}
        height={56}
        borderRadius={RADII.swatch}
        style={styles.inset}
      />
      {steps.length < FULL_RAMP_LENGTH && <ResultNote message={t('results.shades.shortRamp')} />}
      {rows.map(step => (
        <ToneRow
          key={step.role}
          step={step}
          onPress={() => actions.openPaint(step.paint)}
          onShowActions={() => actions.showActions(createDraft(step))}
        />
      ))}
      {actions.addEntries && filledRows.length > 0 && (
        <Button
          label={t('results.shades.addAll', { count: filledRows.length })}
          onPress={() => actions.addEntries(filledRows.map(createDraft))}
          style={styles.inset}
        />
      )}
      <ResultNote message={t('results.accuracy')} />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
