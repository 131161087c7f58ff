import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swatch } from '../../components/Swatch';
import { SwatchRow } from '../../components/SwatchRow';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useIsNarrow } from '../../components/theme/useIsNarrow';
import { useCatalog } from '../../modules/app/useCatalog';
import { resolveEntryColor } from '../../modules/projects/palettePaints';
import { formatDeltaE } from '../../utils/color/formatDeltaE';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedBadge } from '../shared/OwnedBadge';
import { createMoveActions } from '../shared/projects/createMoveActions';
import { DragHandle } from '../shared/projects/SortableList';
import { MixtureBadge, MixtureParts } from './MixtureDetails';
import { NumberBadge } from './NumberBadge';
import { PaintSource } from './PaintSource';
import { useEntryActions } from './useEntryActions';

/** `pinNumber` is set for an entry that has a pin but no model part to number it. */
export const EntryRow = memo(function EntryRow({ entry, pinNumber, index, entryCount, onMove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalog = useCatalog();
  const isNarrow = useIsNarrow();
  const showEntryActions = useEntryActions(entry);
  const isSortable = entryCount > 1;
  const color = resolveEntryColor(catalog, entry);
  const name = entry.mixture ? t('projects.palette.mixture') : color.name;
  const details = joinDetails(
    entry.label,
    entry.deltaE !== null && t('projects.palette.deltaE', { value: formatDeltaE(entry.deltaE) }),
  );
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
    <SwatchRow
      swatch={<Swatch paint={color} sampleHex={entry.sample?.hex} size={44} />}
      action={isSortable && <DragHandle />}
      onPress={handlePress}
      style={styles.row}
    >
      <View style={styles.title}>
        {pinNumber !== undefined && (
          <NumberBadge
            number={pinNumber}
            role="img"
            aria-label={t('projects.palette.pin', { number: pinNumber })}
          />
        )}
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        {!isNarrow && badge}
      </View>
      <View style={styles.details}>
        {details !== '' && (
          <Text variant="captionMedium" style={styles.detail}>
            {details}
          </Text>
        )}
        {isNarrow && badge}
      </View>
      {entry.mixture ? (
        <MixtureParts components={entry.mixture.components} />
      ) : (
        <PaintSource paint={color} />
      )}
    </SwatchRow>
  );
});

const useStyles = createUseStyles(colors => ({
  row: { backgroundColor: colors.surface },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
}));
