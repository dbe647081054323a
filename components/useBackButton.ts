import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen has the focus, Android's back button calls `onPress` instead. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
