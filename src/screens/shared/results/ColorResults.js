import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { SPACING } from '../../../components/theme/scales';
import { MatchesPanel } from './MatchesPanel';
import { MatchFilterChips } from './MatchFilterChips';
import { MixPanel } from './MixPanel';
import { ShadesPanel } from './ShadesPanel';
import { useResultActions } from './useResultActions';

const PANELS = { matches: MatchesPanel, shades: ShadesPanel, mix: MixPanel };

/**
 * Matches, shades and mixes of a color. It does not scroll.
 *
 * @param source `{color, samplePoint}` for a sample, or `{color, paint}` for a paint's equivalents.
 *   `color` is `{hex, rgb, lab}`; `samplePoint` (0 to 1) is optional.
 * @param matchFilter From useMatchFilter.
 * @param photo The photo that addToProject stores with an entry, or null.
 * @param selectedTab `matches`, `shades` or `mix`.
 * @param isCompact Shows only the best match, whatever `selectedTab` is.
 */
export const ColorResults = memo(function ColorResults({
  source,
  matchFilter,
  photo = null,
  selectedTab,
  onSelectTab,
  isCompact,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useResultActions(photo);
  const tab = isCompact ? 'matches' : selectedTab;
  const Panel = PANELS[tab];
  const tabFilter = tab === 'shades' ? matchFilter.forToneRamp : matchFilter;
  const tabOptions = [
    { value: 'matches', label: t(`results.tabs.${source.paint ? 'equivalents' : 'matches'}`) },
    { value: 'shades', label: t('results.tabs.shades') },
    { value: 'mix', label: t('results.tabs.mix') },
  ];

  return (
    <View style={styles.results}>
      {!isCompact && (
        <View style={[styles.controls, source.paint && styles.controlsAboveSurface]}>
          <SegmentedControl
            label={t('results.tabs.label')}
            options={tabOptions}
            value={tab}
            onChange={onSelectTab}
            style={styles.tabs}
          />
          {tab !== 'mix' && <MatchFilterChips matchFilter={tabFilter} />}
        </View>
      )}
      <View style={styles.panel}>
        <Panel source={source} matchFilter={tabFilter} actions={actions} isCompact={isCompact} />
      </View>
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  results: { flexGrow: 1 },
  controls: { gap: SPACING.sm },
  controlsAboveSurface: { paddingBottom: SPACING.sm },
  tabs: { marginHorizontal: SPACING.lg },
  panel: { flexGrow: 1, paddingTop: SPACING.xs, backgroundColor: colors.surface },
}));
