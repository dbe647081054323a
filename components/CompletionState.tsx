import EmptyState from './EmptyState';
import type { ComponentProps } from 'react';

type Props = Omit<ComponentProps<typeof EmptyState>, 'icon' | 'tone'>;

export default function CompletionState(props: Props) {
  return <EmptyState icon="check" tone="success" {...props} />;
}
