import { StyleSheet } from 'react-native';
import { ColorStrip } from '../../../components/ColorStrip';
import { PaintRow } from '../../../components/PaintRow';
import { RADII, SPACING } from '../../../components/theme/scales';
import { createColorFromRgb } from '../../../utils/color/createColor';

/** Shows what is about to be added to a palette: one paint as a row, anything else as a strip. */
export function DraftPreview({ drafts }) {
  const [firstDraft] = drafts;
  if (drafts.length === 1 && firstDraft.paint) {
    return <PaintRow paint={firstDraft.paint} sampleHex={firstDraft.sample?.hex} />;
  }
  const paints = drafts.map(draft => draft.paint ?? createColorFromRgb(draft.mixture.rgb));
  return (
    <ColorStrip paints={paints} height={48} borderRadius={RADII.swatch} style={styles.strip} />
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: SPACING.lg } });
