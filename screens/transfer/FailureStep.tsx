import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { getErrorText } from '../../data/errors/getErrorText';

type Props = {
  title: string;
  error: unknown;
  onRetry?: () => void;
  onChooseFile?: () => void;
};

export default function FailureStep({
  title,
  error,
  onRetry,
  onChooseFile,
}: Props) {
  const [action, secondaryAction] = [
    onRetry && { label: 'Try again', onPress: onRetry },
    onChooseFile && { label: 'Choose another file', onPress: onChooseFile },
  ].filter(Boolean);

  return (
    <Screen variant="pushed">
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={title}
        message={`${getErrorText(error)}\n\nNothing was changed.`}
        action={action}
        secondaryAction={secondaryAction}
      />
    </Screen>
  );
}
