import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';
import { useBackButton } from '../../components/useBackButton';
import { createColorFromHex } from '../../utils/color/createColor';
import { useMatchFilter } from '../shared/results/useMatchFilter';
import { SampleResults } from './SampleResults';

/** The results for a typed color. */
export function HexPicker({ hex, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchFilter = useMatchFilter();
  const [selectedTab, setSelectedTab] = useState('matches');
  const sample = useMemo(() => ({ color: createColorFromHex(hex) }), [hex]);
  useBackButton(onClose, useIsFocused());

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('picker.source.hexLabel')} onClose={onClose} />}
    >
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <SampleResults
          sample={sample}
          matchFilter={matchFilter}
          selectedTab={selectedTab}
          onSelectTab={setSelectedTab}
        />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createUseStyles(colors => ({
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingVertical: SPACING.lg },
}));
