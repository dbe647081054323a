import type { ComponentProps } from 'react';
import EmptyState from './EmptyState';

type Props = Omit<ComponentProps<typeof EmptyState>, 'icon' | 'tone'>;

export default function CompletionState(props: Props) {
  return <EmptyState icon="check" tone="success" {...props} />;
}
