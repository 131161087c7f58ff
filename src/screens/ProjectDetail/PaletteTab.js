import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pipette from 'lucide-react-native/icons/pipette';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { getPinNumbers } from '../../modules/projects/paletteGroups';
import { SwatchFan } from '../shared/projects/SwatchFan';
import { PaletteGroup } from './PaletteGroup';
import { ShoppingButton } from './ShoppingButton';
import { usePaintAddition } from './usePaintAddition';
import { usePhotoActions } from './usePhotoActions';
import { usePickerNavigation } from './usePickerNavigation';

// These fill the first screen. The others mount afterwards, so that a long recipe opens at once.
const INITIAL_GROUP_COUNT = 4;

export function PaletteTab({ projectId, groups, photos, unownedPaints, scrollRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  // In landscape the photos take the other half of a tablet.
  const hasTwoColumns =
    useIsTablet() && groups.length > 1 && (width < height || photos.length === 0);
  const groupLimit = useDeferredValue(Infinity, INITIAL_GROUP_COUNT);
  const openInPicker = usePickerNavigation();
  const { addPhotoFrom } = usePhotoActions(projectId);
  const addPaint = usePaintAddition(projectId);

  async function pickFromPhoto() {
    const photo = photos[0] ?? (await addPhotoFrom());
    if (photo) openInPicker(photo);
  }

  const addPaintButton = (
    <Button
      label={t('projects.palette.addPaint')}
      icon={Plus}
      variant="secondary"
      onPress={() => addPaint('')}
    />
  );
  if (groups.length === 0) {
    return (
      <EmptyState
        illustration={photos.length === 0 && <SwatchFan />}
        title={t('projects.palette.emptyTitle')}
        message={t('projects.palette.emptyMessage')}
      >
        <Button
          label={t('projects.palette.pickFromPhoto')}
          icon={Pipette}
          onPress={pickFromPhoto}
        />
        {addPaintButton}
      </EmptyState>
    );
  }

  const modelPartCount = groups.filter(group => group.number !== null).length;
  const pinNumbers = getPinNumbers(groups);
  return (
    <>
      <View style={styles.groups}>
        {groups.slice(0, groupLimit).map(group => (
          <View key={group.key} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
            <PaletteGroup
              projectId={projectId}
              group={group}
              modelPartCount={modelPartCount}
              pinNumbers={pinNumbers}
              scrollRef={scrollRef}
            />
          </View>
        ))}
      </View>
      {unownedPaints.length > 0 && <ShoppingButton paints={unownedPaints} />}
      <ButtonRow>
        {addPaintButton}
        <Button
          label={t('projects.convert.action')}
          icon={ArrowLeftRight}
          variant="secondary"
          onPress={() => navigation.navigate('ConvertPalette', { projectId })}
          style={styles.fill}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { width: '100%', padding: SPACING.md / 2 },
  fill: { flexGrow: 1 },
  halfCell: { width: '50%' },
});
