import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkmark } from '../../components/Checkmark';
import { Chip } from '../../components/Chip';
import { PaintRow } from '../../components/PaintRow';
import { SPACING } from '../../components/theme/scales';
import {
  createPaintChoice,
  CUSTOM_CHOICE,
  SKIP_CHOICE,
} from '../../modules/importExport/importChoices';
import { describeRow } from './describeRow';

/** The candidate `paints` of an entry, then search, keep and skip. `children` are more chips. */
export function RowOptions({ entry, paints, onChoose, onSearch, children }) {
  const { t } = useTranslation();
  const { name } = describeRow(entry.row);
  return (
    <View>
      {paints.map(paint => {
        const isChosen = paint.id === entry.choice?.paint?.id;
        return (
          <PaintRow
            key={paint.id}
            role="radio"
            aria-checked={isChosen}
            paint={paint}
            trailing={<Checkmark isChecked={isChosen} />}
            onPress={() => onChoose(createPaintChoice(paint))}
          />
        );
      })}
      <View style={styles.chips}>
        {children}
        <Chip
          label={t('transfer.review.search')}
          aria-label={t('transfer.review.searchFor', { name })}
          icon={Search}
          onPress={onSearch}
        />
        <Chip
          label={t('transfer.review.keep')}
          aria-label={t('transfer.review.keepRow', { name })}
          onPress={() => onChoose(CUSTOM_CHOICE)}
        />
        <Chip
          label={t('transfer.review.skip')}
          aria-label={t('transfer.review.skipRow', { name })}
          onPress={() => onChoose(SKIP_CHOICE)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
