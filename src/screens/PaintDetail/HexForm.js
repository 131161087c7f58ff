import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorStrip } from '../../components/ColorStrip';
import { TextField } from '../../components/TextField';
import { RADII, SPACING } from '../../components/theme/scales';
import { parseHex } from '../../utils/color/hex';

/** Asks for a hex code, and previews it beside `currentHex`, which is null for no color. */
export function HexForm({ currentHex, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hex = parseHex(text);

  function submitHex() {
    setIsSubmitted(true);
    if (hex) onSubmit(hex);
  }

  return (
    <View style={styles.form}>
      <ColorStrip paints={[{ hex: currentHex }, { hex }]} height={56} borderRadius={RADII.swatch} />
      <TextField
        label={t('picker.source.hexLabel')}
        placeholder={currentHex ?? t('picker.source.hexExample')}
        error={isSubmitted && !hex && t('picker.source.invalidHex')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitHex}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={t('common.save')} onPress={submitHex} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
