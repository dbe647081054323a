import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { ToastOffsetContext } from './ToastOffsetContext';

/** Keeps toasts above the bottom `offset` points while this screen has the focus. */
export function useToastOffset(offset: number): void {
  const setOffset = use(ToastOffsetContext);
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (navigation?.isFocused()) {
      setOffset(offset);
    }
    return navigation?.addListener('focus', () => setOffset(offset));
  }, [navigation, offset, setOffset]);
}
