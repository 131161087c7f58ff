import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useSetting } from '../shared/useSetting';

/** Shows the value of the setting `settingName`, and offers `values` in a sheet. */
export function ChoiceRow({ icon, label, settingName, values, formatValue = String }) {
  const { showActionSheet } = useOverlays();
  const [currentValue, setValue] = useSetting(settingName);

  function showChoices() {
    const actions = values.map(value => ({
      label: formatValue(value),
      isSelected: value === currentValue,
      onPress: () => setValue(value),
    }));
    showActionSheet({ title: label, actions });
  }

  return (
    <ListRow icon={icon} label={label} value={formatValue(currentValue)} onPress={showChoices} />
  );
}
