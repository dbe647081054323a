import type { ReactNode } from 'react';
import RowFrame from './RowFrame';
import RowLabel from './RowLabel';
import Stack from './Stack';
import { useIsLargeText } from './useIsLargeText';

export type ControlRowProps = {
  label: string;
  description?: string;
  error?: string;
};

type Props = ControlRowProps & { children: ReactNode };

/** A label with its control beside it, or below it at large text sizes. */
export default function ControlRow({
  label,
  description,
  error,
  children,
}: Props) {
  const isStacked = useIsLargeText();
  const controls = (
    <Stack direction="row" gap="xs" isWrapping={isStacked}>
      {children}
    </Stack>
  );

  return (
    <RowFrame error={error} trailing={!isStacked && controls}>
      <RowLabel title={label} subtitle={description}>
        {isStacked && controls}
      </RowLabel>
    </RowFrame>
  );
}
