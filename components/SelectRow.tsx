import { useState } from 'react';
import { Keyboard } from 'react-native';
import OptionSheet from './OptionSheet';
import Row from './Row';
import type { GlyphProps } from './Glyph';
import type { SheetOption } from './OptionSheet';
import type { Action, OptionValue } from './types';

const SEARCHABLE_OPTION_COUNT = 10;

export type SelectRowProps<Value> = {
  label: string;
  description?: string;
  glyph?: GlyphProps;
  options: readonly SheetOption<Value>[];
  value: Value;
  placeholder?: string;
  action?: Action;
  isSearchable?: boolean;
  isDisabled?: boolean;
  error?: string;
  onChange: (value: Value) => void;
};

export default function SelectRow<Value extends OptionValue>({
  label,
  description,
  glyph,
  options,
  value,
  placeholder = 'Choose',
  action,
  isSearchable = options.length >= SEARCHABLE_OPTION_COUNT,
  isDisabled,
  error,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Row
        title={label}
        subtitle={description}
        glyph={glyph}
        detail={selectedOption?.label ?? placeholder}
        error={error}
        hasChevron
        isDisabled={isDisabled}
        onPress={handlePress}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        action={action}
        isSearchable={isSearchable}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
