import { Checkmark } from './Checkmark';
import { ListRow } from './ListRow';

/** A ListRow that is a `checkbox` or a `radio`. */
export function CheckRow({ role = 'checkbox', isChecked, ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Checkmark isChecked={isChecked} />}
      {...props}
    />
  );
}
