import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces the current screen with Project Detail, or returns to it if it is open. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    projectId =>
      navigation.dispatch(StackActions.popTo('ProjectDetail', { projectId })),
    [navigation],
  );
}
