import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces the current screen with Project Detail, or returns to it if it is open. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    projectId => {
      // A separate action, because an edited form below can prevent the pop.
      navigation.goBack();
      navigation.navigate('ProjectDetail', { projectId }, { pop: true });
    },
    [navigation],
  );
}
