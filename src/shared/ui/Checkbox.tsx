import type { ReactElement } from 'react';
import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxProps extends Pick<
  ListRowProps,
  'subtitle' | 'tone' | 'trailing' | 'action' | 'hasDivider' | 'isDisabled'
> {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A list row that toggles when any part of it is pressed. */
export function Checkbox({ label, isChecked, onChange, ...rowProps }: CheckboxProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      leading={<CheckMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
