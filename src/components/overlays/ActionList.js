import { CheckRow } from '../CheckRow';
import { ListRow } from '../ListRow';

/** The rows of `showActionSheet`. */
export function ActionList({ actions, onSelect }) {
  return actions.map((action, index) => {
    const { label, description, icon, isDestructive, isSelected } = action;
    const props = { label, description, icon, onPress: () => onSelect(action) };
    return isSelected === undefined ? (
      <ListRow
        key={index}
        {...props}
        color={isDestructive ? 'danger' : undefined}
        trailing={null}
      />
    ) : (
      <CheckRow key={index} {...props} role="radio" isChecked={isSelected} />
    );
  });
}
