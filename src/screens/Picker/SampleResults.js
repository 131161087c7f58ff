import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../components/theme/scales';
import { ColorResults } from '../shared/results/ColorResults';
import { SampleHeader } from '../shared/sampling/SampleHeader';

/** A sample's values above its matches, shades and mixes. Other props go to ColorResults. */
export function SampleResults({ sample, ...resultsProps }) {
  return (
    <View style={styles.results}>
      <SampleHeader color={sample.color} uncorrectedHex={sample.uncorrectedHex} />
      <ColorResults source={sample} {...resultsProps} />
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACING.sm } });
