// The menu that chooses a list's order.
import { ActionMenu } from '../../components/kit';

interface SortMenuProps<Sort extends string> {
  label: string;
  names: Record<Sort, string>;
  value: Sort;
  onChange: (sort: Sort) => void;
}

export function SortMenu<Sort extends string>({ label, names, value, onChange }: SortMenuProps<Sort>) {
  const actions = (Object.keys(names) as Sort[]).map((sort) => ({
    label: names[sort],
    checked: sort === value,
    onPress: () => onChange(sort),
  }));
  return <ActionMenu icon="sort" label={label} actions={actions} />;
}
