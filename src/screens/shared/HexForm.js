import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Swatch } from '../../components/Swatch';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../components/theme/scales';
import { parseHex } from '../../utils/color/hex';

/** A hex code field. `onSubmit` receives `#RRGGBB`, and `submitLabel` names its button. */
export function HexForm({ submitLabel, autoFocus, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hex = parseHex(text);

  function submitHex() {
    setHasSubmitted(true);
    if (hex) onSubmit(hex);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('picker.source.hexLabel')}
        placeholder={t('picker.source.hexExample')}
        error={hasSubmitted && !hex ? t('picker.source.invalidHex') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitHex}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="go"
        trailing={
          <>
            {hex && <Swatch paint={{ hex }} />}
            <IconButton
              label={submitLabel}
              icon={ArrowRight}
              variant={hex ? 'primary' : 'muted'}
              onPress={submitHex}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { padding: SPACING.lg } });
