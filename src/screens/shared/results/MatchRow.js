import { useTranslation } from 'react-i18next';
import { PaintTags } from '../../../components/PaintTags';
import { Swatch } from '../../../components/Swatch';
import { SwatchRow } from '../../../components/SwatchRow';
import { Text } from '../../../components/Text';
import { getCloseness } from '../../../modules/matching/getCloseness';
import { getColorDirection } from '../../../modules/matching/getColorDirection';
import { formatDeltaE } from '../../../utils/color/formatDeltaE';
import { joinDetails } from '../../../utils/joinDetails';
import { OwnedBadge } from '../OwnedBadge';
import { RowLine, RowText } from './resultRowParts';
import { useRowLayout } from './useRowLayout';

/**
 * A paint compared with `color` (`{hex, lab}`, and `finish` if it is a paint), which is the left
 * part of its swatch.
 *
 * @param action A control beside the pressable area, such as an IconButton.
 */
export function MatchRow({ paint, deltaE, color, action, onPress }) {
  const { t } = useTranslation();
  const { hasScoreColumn, hasLabelColumn } = useRowLayout();
  const direction = getColorDirection(color.lab, paint.lab);

  const swatch = (
    <Swatch
      paint={paint}
      sampleHex={color.hex}
      sampleFinish={color.finish}
      size={52}
      width={hasLabelColumn ? 64 : 52}
    />
  );
  const score = (
    <Text variant="caption" color="textMuted">
      {t('results.deltaE')}{' '}
      <Text variant="bodyStrong" isNumeric>
        {formatDeltaE(deltaE)}
      </Text>
    </Text>
  );
  const assessment = (
    <>
      <RowText
        text={t(`results.closeness.${getCloseness(deltaE)}`)}
        variant="captionMedium"
        color="text"
      />
      <RowText text={direction && t(`results.directions.${direction}`)} />
    </>
  );

  return (
    <SwatchRow swatch={swatch} action={action} onPress={onPress}>
      <RowLine trailing={hasScoreColumn && score}>
        <RowText text={paint.name} variant="bodyStrong" color="text" />
      </RowLine>
      <RowLine trailing={hasLabelColumn && assessment}>
        <RowText text={joinDetails(paint.brandName, paint.line)} isFullWidth={hasLabelColumn} />
        <RowText text={paint.sku} />
        <OwnedBadge paintId={paint.id} />
        <PaintTags paint={paint} />
      </RowLine>
      {!hasLabelColumn && (
        <RowLine>
          {!hasScoreColumn && score}
          {assessment}
        </RowLine>
      )}
    </SwatchRow>
  );
}
