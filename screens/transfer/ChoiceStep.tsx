import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import OptionRow from '../../components/OptionRow';
import StepScreen from '../../components/StepScreen';

type Props<Value> = {
  title: string;
  message: string;
  options: { value: Value; label: string; description: string }[];
  /** `null` until the user has chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
  onContinue: (value: Value) => void;
  children?: ReactNode;
};

export default function ChoiceStep<Value extends string>({
  options,
  value,
  onChange,
  onContinue,
  children,
  ...texts
}: Props<Value>) {
  return (
    <StepScreen
      {...texts}
      footer={
        <Button
          label="Continue"
          isDisabled={value === null}
          onPress={() => value !== null && onContinue(value)}
        />
      }
    >
      <Card>
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
      {children}
    </StepScreen>
  );
}
