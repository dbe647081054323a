import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { columnStyle } from '../styles/columnStyle';
import { radius, spacing } from '../styles/metrics';
import Text from './Text';
import Touchable from './Touchable';
import type { Action } from './types';

const useStyles = createUseStyles(({ colors }) => ({
  container: { ...columnStyle, paddingHorizontal: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { padding: spacing.lg },
}));

type Props = { message?: string; action?: Action; onHide: () => void };

export default function ToastMessage({ message, action, onHide }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        <Text
          variant="secondary"
          weight="medium"
          color="onInverse"
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <Text variant="section" color="linkOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
