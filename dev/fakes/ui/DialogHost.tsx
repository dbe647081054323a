import { useSyncExternalStore } from 'react';
import { Modal, View } from 'react-native';
import Divider from '../../../components/Divider';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { createUseStyles } from '../../../context/createUseStyles';
import ThemeProvider from '../../../context/ThemeProvider';
import { radius, spacing } from '../../../styles/metrics';
import type { FakeDialogs } from './createFakeDialogs';

const useStyles = createUseStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 280,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  text: { padding: spacing.lg, gap: spacing.xs },
  button: { padding: spacing.md },
}));

type Props = { services: { dialogs: FakeDialogs } };

function Dialog({ services: { dialogs } }: Props) {
  const styles = useStyles();
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getOpenDialog);
  if (!dialog) {
    return null;
  }

  return (
    <Modal transparent>
      <View style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={dialog.title}
          testID="dialog"
          style={styles.dialog}
        >
          <View style={styles.text}>
            <Text variant="header" align="center">
              {dialog.title}
            </Text>
            {!!dialog.message && (
              <Text variant="secondary" align="center">
                {dialog.message}
              </Text>
            )}
          </View>
          {dialog.buttons.map(({ label, isDestructive, onPress }) => (
            <View key={label}>
              <Divider />
              <Touchable
                accessibilityLabel={label}
                style={styles.button}
                onPress={onPress}
              >
                <Text
                  variant="rowTitle"
                  color={isDestructive ? 'danger' : 'link'}
                  align="center"
                >
                  {label}
                </Text>
              </Touchable>
            </View>
          ))}
        </View>
      </View>
    </Modal>
  );
}

/** Draws the system dialogs. Mounted beside the app, so it provides its own theme. */
export default function DialogHost({ services }: Props) {
  return (
    <ThemeProvider>
      <Dialog services={services} />
    </ThemeProvider>
  );
}
