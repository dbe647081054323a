import type { ReactNode } from 'react';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { getErrorText } from '../../data/errors/getErrorText';
import type { ScreenProps } from '../../components/Screen';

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
  const { data, currentData, error, refetch } = query;
  // A failed refetch keeps the content mounted, along with anything typed in it.
  const hasFailed = error !== undefined && currentData === undefined;
  if (!hasFailed && data !== undefined && data !== null) {
    return children(data);
  }

  let state = <LoadingState />;
  if (hasFailed) {
    state = <ErrorState message={getErrorText(error)} onRetry={refetch} />;
  } else if (data === null) {
    state = (
      <EmptyState
        icon="search"
        tone="neutral"
        title={notFoundTitle}
        message="It may have been deleted, here or on another device."
      />
    );
  }
  return screen ? <Screen {...screen}>{state}</Screen> : state;
}
