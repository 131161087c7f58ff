import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ColorStrip } from '../../../components/ColorStrip';
import { Swatch } from '../../../components/Swatch';
import { SwatchRow } from '../../../components/SwatchRow';
import { Text } from '../../../components/Text';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { SPACING } from '../../../components/theme/scales';
import { getContrastingHex } from '../../../utils/color/contrast';
import { convertRgbToHex } from '../../../utils/color/hex';
import { joinDetails } from '../../../utils/joinDetails';
import { RowLine, RowText } from './resultRowParts';
import { useRowLayout } from './useRowLayout';

function LabelledColor({ hex, label }) {
  const styles = useStyles();
  return (
    <View style={[styles.color, { backgroundColor: hex }]}>
      <Text variant="captionMedium" color={getContrastingHex(hex)}>
        {label}
      </Text>
    </View>
  );
}

function ComponentRow({ paint, partCount, onPress }) {
  const { t } = useTranslation();
  const { hasScoreColumn } = useRowLayout();
  const partsText = (
    <Text variant="bodyStrong">{t('results.mix.parts', { count: partCount })}</Text>
  );
  return (
    <SwatchRow swatch={<Swatch paint={paint} size={40} />} onPress={onPress}>
      {!hasScoreColumn && partsText}
      <RowLine trailing={hasScoreColumn && partsText}>
        <RowText text={paint.name} variant="bodyStrong" color="text" />
      </RowLine>
      <RowText text={joinDetails(paint.brandName, paint.line)} />
    </SwatchRow>
  );
}

/** A recipe's predicted color beside the source's, and its parts. `onSave` is optional. */
export function RecipeCard({ recipe, source, onOpenPaint, onSave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.comparison}>
        <LabelledColor
          hex={source.color.hex}
          label={t(source.paint ? 'results.mix.sourcePaint' : 'results.mix.sample')}
        />
        <LabelledColor hex={convertRgbToHex(recipe.rgb)} label={t('results.mix.predicted')} />
      </View>
      <ColorStrip
        paints={recipe.components.map(({ paint, partCount }) => ({
          hex: paint.hex,
          weight: partCount,
        }))}
        height={10}
        style={styles.proportions}
      />
      {recipe.components.map(({ paint, partCount }) => (
        <ComponentRow
          key={paint.id}
          paint={paint}
          partCount={partCount}
          onPress={() => onOpenPaint(paint)}
        />
      ))}
      {onSave && (
        <Button
          label={t('results.mix.save')}
          icon={SwatchBook}
          variant="secondary"
          onPress={onSave}
          style={styles.save}
        />
      )}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { paddingBottom: SPACING.sm, borderWidth: 1, borderColor: colors.border },
  comparison: { flexDirection: 'row' },
  color: { flex: 1, minHeight: 64, justifyContent: 'flex-end', padding: SPACING.md },
  proportions: { marginTop: 2, marginBottom: SPACING.sm },
  save: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
}));
