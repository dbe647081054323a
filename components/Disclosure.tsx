import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTheme } from '../context/useTheme';
import Card from './Card';
import Icon from './Icon';
import RowFrame from './RowFrame';
import RowLabel from './RowLabel';
import Stack from './Stack';

type Props = {
  label: string;
  description?: string;
  isInitiallyOpen?: boolean;
  /** Keeps the content visible, for instance while a field in it has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
};

/** A one-row card that shows or hides the cards passed to it. */
export default function Disclosure({
  label,
  description,
  isInitiallyOpen = false,
  isForcedOpen = false,
  children,
}: Props) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  // Stays open afterwards, so correcting the error does not hide its field.
  if (isForcedOpen && !isOpen) {
    setIsOpen(true);
  }

  return (
    <Stack>
      <Card>
        <RowFrame
          pressable={{
            accessibilityLabel: label,
            accessibilityHint: description,
            'aria-expanded': isOpen,
            onPress: () => setIsOpen(!isOpen),
          }}
        >
          <RowLabel title={label} subtitle={description} />
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color={colors.muted}
            isInline
          />
        </RowFrame>
      </Card>
      {isOpen && children}
    </Stack>
  );
}
