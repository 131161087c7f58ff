import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../modules/app/useStores';
import { moveEntry } from '../../modules/projects/paletteEdits';
import { PaletteStrip } from '../shared/projects/PaletteStrip';
import { SortableList } from '../shared/projects/SortableList';
import { EntryRow } from './EntryRow';
import { useModelPartActions } from './useModelPartActions';

/** The card of one model part, or of the entries that have none. */
export function PaletteGroup({ projectId, group, modelPartCount, scrollRef }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editPalette = useStoreState('projects', state => state.editPalette);
  const { addPaint, showModelPartActions } = useModelPartActions(projectId);
  const { modelPart, number, entries } = group;
  const title =
    modelPart || t(modelPartCount > 0 ? 'projects.palette.otherPaints' : 'projects.palette.paints');

  function handleMove(entryId, toIndex) {
    editPalette(projectId, allEntries => moveEntry(allEntries, entryId, toIndex));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={number === null ? title : `${number}. ${title}`}
          onPress={() => showModelPartActions(group, { title, modelPartCount })}
          style={styles.title}
        >
          {number !== null && (
            <View style={styles.number}>
              <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
                {number}
              </Text>
            </View>
          )}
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
          <EntryRow entry={entry} index={index} entryCount={entries.length} onMove={handleMove} />
        )}
      />
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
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
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  strip: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
}));
