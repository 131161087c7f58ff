import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';

/** A line of small print above a screen's main button. */
export function ActionNote({ text }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
