import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { getErrorText } from '../../data/errors/getErrorText';

import type { Action } from '../../components/types';

type Props = {
  title: string;
  error: unknown;
  action: Action;
  secondaryAction?: Action;
};

export default function FailureStep({ error, ...stateProps }: Props) {
  return (
    <Screen variant="pushed">
      <EmptyState
        icon="alert-circle"
        tone="danger"
        message={`${getErrorText(error)}\n\nNothing was changed.`}
        {...stateProps}
      />
    </Screen>
  );
}
