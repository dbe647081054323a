import type { ReactNode } from 'react';
import SwipeableRow from '../../components/SwipeableRow';

type Props = { isBilled: boolean; onDelete: () => void; children: ReactNode };

/** Swipes to delete, unless an invoice locks the record. */
export default function DeletableRow({
  isBilled,
  onDelete,
  children,
}: Props): ReactNode {
  return isBilled ? (
    children
  ) : (
    <SwipeableRow
      actions={[
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    >
      {children}
    </SwipeableRow>
  );
}
