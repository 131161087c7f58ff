import SwatchBook from 'lucide-react-native/icons/swatch-book';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorStrip } from '../../components/ColorStrip';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/scales';
import { usePaintMatcher } from '../../modules/app/usePaintMatcher';
import { MatchFilterChips } from '../shared/results/MatchFilterChips';
import { NoMatches } from '../shared/results/NoMatches';
import { ResultNote } from '../shared/results/ResultNote';
import { useResultActions } from '../shared/results/useResultActions';
import { PaletteRow } from './PaletteRow';
import { PinCandidates } from './PinCandidates';
import { ReplaceDiscontinuedButton } from './ReplaceDiscontinuedButton';

/** The pins of Find palette, each with its best or selected match. `tool` comes from usePaletteTool. */
export function PaletteResults({ tool, matchFilter, photo, isCompact, onNudgePin }) {
  const { t } = useTranslation();
  const matcher = usePaintMatcher();
  const { showSheet } = useOverlays();
  const { addEntries } = useResultActions(photo);
  const { samples, progress } = tool;
  if (progress !== null) {
    return <LoadingState message={t('picker.palette.finding')} progress={progress} />;
  }

  const rankPaints = color => matcher.rankPaints(color.lab, matchFilter.filter);
  // One filter applies to every pin, so either all have a match or none has.
  const matches = samples.flatMap(({ color, paintId }) => {
    const candidates = rankPaints(color);
    return candidates.find(match => match.paint.id === paintId) ?? candidates.slice(0, 1);
  });
  const entries = matches.map((match, index) => {
    const { color, samplePoint } = samples[index];
    return { ...match, sample: color, samplePoint };
  });

  async function swapPaint(index) {
    const { color } = samples[index];
    const paintId = await showSheet({
      title: t('picker.palette.swapTitle', { number: index + 1 }),
      renderContent: close => (
        <PinCandidates color={color} candidates={rankPaints(color)} onSelect={close} />
      ),
    });
    if (paintId) tool.selectPaint(index, paintId);
  }

  function movePin(index) {
    tool.selectPin(index);
    onNudgePin();
  }

  return (
    <View style={styles.results}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text role="heading" variant="title">
            {t('picker.palette.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(samples.length > 0 ? 'picker.palette.hint' : 'picker.palette.empty')}
          </Text>
        </View>
        <IconButton label={t('picker.palette.close')} icon={X} onPress={tool.closeTool} />
      </View>
      {samples.length > 0 && (
        <ColorStrip
          paints={samples.map(sample => sample.color)}
          height={24}
          borderRadius={RADII.small}
          style={styles.inset}
        />
      )}
      {addEntries && entries.length > 0 && (
        <Button
          label={t('picker.palette.addToProject', { count: entries.length })}
          icon={SwatchBook}
          onPress={() => addEntries(entries)}
          style={styles.inset}
        />
      )}
      {!isCompact && samples.length > 0 && (
        <View>
          <MatchFilterChips matchFilter={matchFilter} />
          <ReplaceDiscontinuedButton matches={matches} matchFilter={matchFilter} />
          {matches.map((match, index) => (
            <PaletteRow
              key={index}
              number={index + 1}
              color={samples[index].color}
              match={match}
              onMove={() => movePin(index)}
              onRemove={() => tool.removePin(index)}
              onSwapPaint={() => swapPaint(index)}
            />
          ))}
          {matches.length > 0 ? (
            <ResultNote message={t('results.accuracy')} />
          ) : (
            <NoMatches matchFilter={matchFilter} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  labels: { flex: 1 },
  inset: { marginHorizontal: SPACING.lg },
});
