import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../components/theme/scales';
import { MAX_NOTE_LENGTH } from '../../modules/inventory/inventoryItem';

/** The content of the note sheet. `onChange` receives the text after every edit. */
export function NoteForm({ initialNote, onChange, onDone }) {
  const { t } = useTranslation();
  const [note, setNote] = useState(initialNote);

  function changeNote(text) {
    setNote(text);
    onChange(text);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('results.detail.note')}
        placeholder={t('results.detail.notePlaceholder')}
        hint={`${note.length}/${MAX_NOTE_LENGTH}`}
        value={note}
        onChangeText={changeNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <Button label={t('common.done')} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
