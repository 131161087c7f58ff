import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PaintRow } from '../../components/PaintRow';
import { SPACING } from '../../components/theme/scales';
import { AddPaintButton } from '../shared/inventory/AddPaintButton';
import { OwnedBadge } from '../shared/OwnedBadge';

/** `onChoose` receives `{action, paint}`; `action` is `add`, `inspect` or, with no paint, `search`. */
export function LabelCandidates({ candidates, onChoose }) {
  const { t } = useTranslation();
  return (
    <>
      {candidates.map(({ paint }) => (
        <PaintRow
          key={paint.id}
          paint={paint}
          badge={<OwnedBadge paintId={paint.id} />}
          action={<AddPaintButton paint={paint} onAdd={() => onChoose({ action: 'add', paint })} />}
          onPress={() => onChoose({ action: 'inspect', paint })}
        />
      ))}
      <Button
        label={t('scanning.searchByName')}
        icon={Search}
        variant="secondary"
        onPress={() => onChoose({ action: 'search' })}
        style={styles.searchButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
