import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createUseStyles } from '../context/createUseStyles';
import Divider from './Divider';
import { RowKeyContext } from './RowKeyContext';
import SwipeActions from './SwipeActions';
import type { SwipeAction } from './SwipeActions';

const useStyles = createUseStyles(({ colors }) => ({
  content: { backgroundColor: colors.card },
}));

type Props = {
  /** Shortcuts only: each action must also be reachable without a swipe. */
  actions: readonly SwipeAction[];
  children: ReactNode;
};

export default function SwipeableRow({ actions, children }: Props) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowKey = use(RowKeyContext);

  // A recycled view must not show another record as swiped open.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [rowKey]);

  return (
    <View>
      <Divider variant="aboveRow" />
      <Swipeable
        ref={swipeableRef}
        enabled={actions.length > 0}
        overshootRight={false}
        childrenContainerStyle={styles.content}
        renderRightActions={(progress, _translation, { close }) => (
          <SwipeActions actions={actions} progress={progress} onClose={close} />
        )}
      >
        {children}
      </Swipeable>
    </View>
  );
}
