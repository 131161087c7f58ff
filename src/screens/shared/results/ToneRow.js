import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaintTags } from '../../../components/PaintTags';
import { Swatch } from '../../../components/Swatch';
import { SwatchRow } from '../../../components/SwatchRow';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { RADII } from '../../../components/theme/scales';
import { convertRgbToHex } from '../../../utils/color/hex';
import { joinDetails } from '../../../utils/joinDetails';
import { OwnedBadge } from '../OwnedBadge';
import { ResultActionsButton } from './ResultActionsButton';
import { RowLine, RowText } from './resultRowParts';
import { useRowLayout } from './useRowLayout';

const SWATCH_SIZE = 44;

function UnfilledStep({ roleLabel, targetRgb }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const outline = (
    <View aria-hidden style={styles.outline}>
      {targetRgb && <Swatch paint={{ hex: convertRgbToHex(targetRgb) }} size={SWATCH_SIZE / 2} />}
    </View>
  );
  return (
    <SwatchRow swatch={outline}>
      <RowText text={t('results.shades.noCandidate', { role: roleLabel })} variant="bodyMedium" />
      <RowText text={t('results.shades.noCandidateHint')} />
    </SwatchRow>
  );
}

/** A step of a tone ramp: `{role, paint, targetRgb}`. Without a paint it shows its target color. */
export function ToneRow({ step: { role, paint, targetRgb }, onPress, onShowActions }) {
  const { t } = useTranslation();
  const { hasLabelColumn } = useRowLayout();
  const roleLabel = t(`results.shades.roles.${role}`);
  if (!paint) return <UnfilledStep roleLabel={roleLabel} targetRgb={targetRgb} />;

  const roleText = <RowText text={roleLabel} variant="captionMedium" color="text" />;
  return (
    <SwatchRow
      swatch={<Swatch paint={paint} size={SWATCH_SIZE} />}
      action={<ResultActionsButton paint={paint} onPress={onShowActions} />}
      onPress={onPress}
    >
      {!hasLabelColumn && roleText}
      <RowLine trailing={hasLabelColumn && roleText}>
        <RowText text={paint.name} variant="bodyStrong" color="text" />
      </RowLine>
      <RowLine>
        <RowText text={joinDetails(paint.brandName, paint.line)} />
        <RowText text={paint.sku} />
        <OwnedBadge paintId={paint.id} />
        <PaintTags paint={paint} />
      </RowLine>
    </SwatchRow>
  );
}

const useStyles = createUseStyles(colors => ({
  outline: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: RADII.swatch,
  },
}));
