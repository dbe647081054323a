import { useState } from 'react';
import { durationMs } from '../styles/metrics';
import ActionRow from './ActionRow';
import Card from './Card';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';
import Text from './Text';
import type { GlyphProps } from './Glyph';
import type { Action, Option, OptionValue } from './types';

export type SheetOption<Value> = Option<Value> & { glyph?: GlyphProps };

type Props<Value> = {
  isOpen: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  /** Above the options, such as "New client". Runs once the sheet has closed. */
  action?: Action;
  isSearchable?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export default function OptionSheet<Value extends OptionValue>({
  isOpen,
  title,
  options,
  value,
  action,
  isSearchable = false,
  onSelect,
  onClose,
}: Props<Value>) {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query),
  );

  const handleClose = () => {
    setSearchText('');
    onClose();
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      isFullHeight={isSearchable}
      onClose={handleClose}
    >
      {isSearchable && (
        <SearchField
          label="Search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Card>
        {action && (
          <ActionRow
            label={action.label}
            icon={action.icon ?? 'plus'}
            onPress={() => {
              handleClose();
              // iOS cannot present a modal while another is being dismissed.
              setTimeout(action.onPress, durationMs.sheetDismissal);
            }}
          />
        )}
        {matches.map(option => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            glyph={option.glyph}
            isSelected={option.value === value}
            onPress={() => {
              handleClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Card>
      {query !== '' && matches.length === 0 && (
        <Text color="muted" align="center">
          Nothing matches “{searchText.trim()}”.
        </Text>
      )}
    </Sheet>
  );
}
