import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintTags } from '../../components/PaintTags';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useIsNarrow } from '../../components/theme/useIsNarrow';
import { Touchable } from '../../components/Touchable';
import { useCatalog } from '../../modules/app/useCatalog';
import { resolveEntryColor } from '../../modules/projects/swapEntryPaint';
import { formatDeltaE } from '../../utils/color/formatDeltaE';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';
import { createMoveActions } from '../shared/projects/createMoveActions';
import { DragHandle } from '../shared/projects/SortableList';
import { MixtureBadge, MixtureParts } from './MixtureDetails';
import { useEntryActions } from './useEntryActions';

const MAX_DETAIL_COUNT = 2;

export function EntryRow({ entry, index, entryCount, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalog = useCatalog();
  const isNarrow = useIsNarrow();
  const showEntryActions = useEntryActions(entry);
  const color = resolveEntryColor(catalog, entry);
  const name = entry.mixture ? t('projects.palette.mixture') : color.name;
  const details = [
    entry.label,
    entry.deltaE !== null && t('projects.palette.deltaE', { value: formatDeltaE(entry.deltaE) }),
    color.brandName,
    color.line,
  ].filter(Boolean);

  const badge = entry.mixture ? (
    <MixtureBadge components={entry.mixture.components} />
  ) : (
    <OwnedBadge paintId={entry.paintId} isNeeded />
  );

  function handlePress() {
    const moveActions = createMoveActions(t, {
      index,
      itemCount: entryCount,
      onMove: toIndex => onMove(entry.id, toIndex),
    });
    showEntryActions({ name, moveActions });
  }

  return (
    <View style={styles.row}>
      <Touchable feedback="highlight" onPress={handlePress} style={styles.main}>
        <Swatch paint={color} sampleHex={entry.sample?.hex} size={38} width={44} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{name}</Text>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted">
              {joinDetails(...details.slice(0, MAX_DETAIL_COUNT))}
            </Text>
          )}
          {entry.mixture ? (
            <MixtureParts components={entry.mixture.components} />
          ) : (
            <PaintTags paint={color} />
          )}
          {isNarrow && badge}
        </View>
        {!isNarrow && badge}
      </Touchable>
      <DragHandle />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
}));
