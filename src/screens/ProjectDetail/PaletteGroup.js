import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../modules/app/useStores';
import { moveEntry } from '../../modules/projects/paletteEdits';
import { PaletteStrip } from '../shared/projects/PaletteStrip';
import { SortableList } from '../shared/projects/SortableList';
import { EntryRow } from './EntryRow';
import { NumberBadge } from './NumberBadge';
import { useModelPartActions } from './useModelPartActions';
import { usePaintAddition } from './usePaintAddition';

/** The card of one model part, or of the entries that have none. */
export function PaletteGroup({ projectId, group, modelPartCount, pinNumbers, scrollRef }) {
  const { t } = useTranslation();
  const editPalette = useStoreState('projects', state => state.editPalette);
  const addPaint = usePaintAddition(projectId);
  const showModelPartActions = useModelPartActions(projectId);
  const { modelPart, number, entries } = group;
  const title =
    modelPart || t(modelPartCount > 0 ? 'projects.palette.otherPaints' : 'projects.palette.paints');

  const handleMove = useCallback(
    (entryId, toIndex) =>
      editPalette(projectId, allEntries => moveEntry(allEntries, entryId, toIndex)),
    [editPalette, projectId],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={number === null ? title : `${number}. ${title}`}
          onPress={() => showModelPartActions(group, { title, modelPartCount })}
          style={styles.title}
        >
          {number !== null && <NumberBadge number={number} />}
          <Text variant="heading" style={styles.titleText}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </Touchable>
        <IconButton
          label={t('projects.palette.addPaintTo', { modelPart: title })}
          icon={Plus}
          variant="subtle"
          onPress={() => addPaint(modelPart)}
        />
      </View>
      <PaletteStrip entries={entries} height={20} borderRadius={6} style={styles.strip} />
      <SortableList
        records={entries}
        scrollRef={scrollRef}
        onMove={handleMove}
        renderRecord={(entry, index) => (
          <EntryRow
            entry={entry}
            pinNumber={number === null ? pinNumbers.get(entry.id) : undefined}
            index={index}
            entryCount={entries.length}
            onMove={handleMove}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: 2, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  titleText: { flexShrink: 1, paddingVertical: SPACING.sm },
  strip: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
