import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { PropsWithChildren } from 'react';
import ToastHost from './ToastHost';
import { ToastOffsetContext } from './ToastOffsetContext';

const styles = StyleSheet.create({ root: { flex: 1 } });

export default function UiProvider({ children }: PropsWithChildren) {
  const [toastOffset, setToastOffset] = useState(0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ToastOffsetContext value={setToastOffset}>
            {children}
          </ToastOffsetContext>
          <ToastHost offset={toastOffset} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
