import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that is one of several exclusive options. */
export function RadioRow({ selected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={selected ? 'primary' : 'outlineStrong'}
        />
      }
      {...rowProps}
    />
  );
}
