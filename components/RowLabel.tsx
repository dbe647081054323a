import type { ReactNode } from 'react';
import Stack from './Stack';
import Text from './Text';

type Props = { title: string; subtitle?: string; children?: ReactNode };

export default function RowLabel({ title, subtitle, children }: Props) {
  return (
    <Stack gap="none" isFlexible>
      <Text variant="rowTitle">{title}</Text>
      {!!subtitle && (
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      )}
      {children}
    </Stack>
  );
}
