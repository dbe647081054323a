import type { PropsWithChildren } from 'react';
import RowFrame from '../RowFrame';
import Stack from '../Stack';
import Text from '../Text';

type Props = PropsWithChildren<{ label?: string; error?: string }>;

/** A full-width choice control under its label. */
export default function ChoiceRow({ label, error, children }: Props) {
  return (
    <RowFrame error={error}>
      <Stack gap="xs" isFlexible>
        {!!label && (
          <Text variant="secondary" color="muted">
            {label}
          </Text>
        )}
        {children}
      </Stack>
    </RowFrame>
  );
}
