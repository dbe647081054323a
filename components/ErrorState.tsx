import EmptyState from './EmptyState';

type Props = { title?: string; message: string; onRetry: () => void };

export default function ErrorState({
  title = 'Couldn’t load this',
  message,
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
