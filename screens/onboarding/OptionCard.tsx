import type { PropsWithChildren } from 'react';
import Card from '../../components/Card';
import OptionRow from '../../components/OptionRow';
import type { Option, OptionValue } from '../../components/types';

type Props<Value> = PropsWithChildren<{
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

export default function OptionCard<Value extends OptionValue>({
  options,
  value,
  onChange,
  children,
}: Props<Value>) {
  return (
    <Card>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Card>
  );
}
