import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { LoadingState } from '../LoadingState';
import { useAnnouncement } from '../useAnnouncement';

/** The panel of `runWithProgress`. */
export function ProgressDialog({ message }) {
  useAnnouncement(message);
  return (
    <View style={styles.area}>
      <Card style={styles.dialog}>
        <LoadingState message={message} style={styles.state} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { minWidth: 200, maxWidth: '80%' },
  // In Yoga, unlike in CSS, a growing child would stretch the card to the height of the screen.
  state: { flexGrow: 0 },
});
