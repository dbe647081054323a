import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReactElement } from 'react';
import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createUseStyles } from '../../context/createUseStyles';
import { useServices } from '../../context/useServices';
import { useTheme } from '../../context/useTheme';
import { expenseSize } from '../../styles/expenses';
import { radius, size, spacing } from '../../styles/metrics';
import type { ReceiptCameraHandle } from '../../models/services/expenseServices';

const useStyles = createUseStyles(({ colors }) => ({
  container: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  camera: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.cameraBackground,
  },
  shutterRing: {
    width: size.cameraShutter,
    height: size.cameraShutter,
    padding: expenseSize.shutterRing,
    borderWidth: expenseSize.shutterRing,
    borderRadius: radius.round,
    borderColor: colors.primary,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));

type Props = {
  isCameraAllowed: boolean;
  isBusy: boolean;
  onCapture: (takePhoto: ReceiptCameraHandle['takePhoto']) => void;
  onPick: () => void;
  onError: () => void;
};

export default function Viewfinder({
  isCameraAllowed,
  isBusy,
  onCapture,
  onPick,
  onError,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { ReceiptCamera, haptics } = useServices();
  const cameraRef = useRef<ReceiptCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  const handleCapture = () => {
    if (cameraRef.current) {
      haptics.play('impact');
      onCapture(cameraRef.current.takePhoto);
    }
  };

  return (
    <View style={[styles.container, { paddingBottom: bottom + spacing.xl }]}>
      <View style={styles.camera}>
        {isCameraAllowed && (
          <ReceiptCamera
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={onError}
          />
        )}
      </View>
      <Text variant="secondary" color="muted" align="center">
        Lay the receipt flat and fit all of it in view.
      </Text>
      <Stack direction="row" justify="space-evenly">
        <IconButton
          icon="image"
          accessibilityLabel="Choose photo"
          isLarge
          isDisabled={isBusy}
          onPress={onPick}
        />
        <Touchable
          accessibilityLabel="Take photo"
          isDisabled={!isReady || isBusy}
          style={styles.shutterRing}
          onPress={handleCapture}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator color={colors.onPrimary} />}
          </View>
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'zap' : 'zap-off'}
          accessibilityLabel={isTorchOn ? 'Turn light off' : 'Turn light on'}
          isLarge
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Stack>
    </View>
  );
}
