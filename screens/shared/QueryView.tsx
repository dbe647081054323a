import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import type { ReactNode } from 'react';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { toFailure } from '../../data/errors/AppError';
import { getErrorText } from '../../data/errors/getErrorText';
import type { ScreenProps } from '../../components/Screen';

const UNEXPECTED_ERROR_TEXT =
  'Your records are safe. If this keeps happening, restart the app.';

type Props<Data> = {
  query: {
    data?: Data;
    currentData?: unknown;
    error?: unknown;
    refetch: () => unknown;
  };
  /** Set when `children` renders the `Screen`, so that every state has its header. */
  screen?: Pick<ScreenProps, 'variant' | 'title'>;
  notFoundTitle?: string;
  children: (data: NonNullable<Data>) => ReactNode;
};

/** Renders the loading, error and not-found (`null`) states of a query. */
export default function QueryView<Data>({
  query,
  screen,
  notFoundTitle = 'This is no longer here',
  children,
}: Props<Data>) {
  const navigation = use(NavigationContext);
  const { data, currentData, error, refetch } = query;
  // A failed refetch keeps the content mounted, along with anything typed in it.
  const hasFailed = error !== undefined && currentData === undefined;
  if (!hasFailed && data !== undefined && data !== null) {
    return children(data);
  }

  const errorCode = hasFailed ? toFailure(error).code : null;
  let state = <LoadingState />;
  if (hasFailed && errorCode !== 'recordNotFound') {
    const message =
      errorCode === 'unexpected' ? UNEXPECTED_ERROR_TEXT : getErrorText(error);
    state = <ErrorState message={message} onRetry={refetch} />;
  } else if (hasFailed || data === null) {
    state = (
      <EmptyState
        icon="search"
        tone="neutral"
        title={notFoundTitle}
        message="It may have been deleted, here or on another device."
        action={{ label: 'Go back', onPress: () => navigation?.goBack() }}
      />
    );
  }
  return screen ? <Screen {...screen}>{state}</Screen> : state;
}
