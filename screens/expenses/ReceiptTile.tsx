import { skipToken } from '@reduxjs/toolkit/query/react';
import { Image, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createUseStyles } from '../../context/createUseStyles';
import { useTheme } from '../../context/useTheme';
import { useGetMediaDataUriQuery } from '../../store/coreApi';
import { expenseSize } from '../../styles/expenses';
import { iconSize, radius, size, spacing } from '../../styles/metrics';

const useStyles = createUseStyles(({ colors }) => ({
  tile: {
    width: expenseSize.receiptWidth,
    maxWidth: '38%',
    minHeight: expenseSize.receiptHeight,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: size.divider,
    borderRadius: radius.control,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
}));

type Props = { imageMediaId: string | null; onPress: () => void };

/** The receipt's photo, or a button that adds one. */
export default function ReceiptTile({
  imageMediaId,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { currentData: uri } = useGetMediaDataUriQuery(
    imageMediaId ?? skipToken,
  );

  return (
    <Touchable
      accessibilityLabel={imageMediaId ? 'View receipt photo' : 'Add photo'}
      style={styles.tile}
      onPress={() => onPress()}
    >
      {!!uri && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {(!imageMediaId || uri === null) && (
        <>
          <Icon
            name={imageMediaId ? 'download-cloud' : 'camera'}
            size={iconSize.large}
            color={colors.link}
          />
          <Text variant="secondary" color="link" align="center">
            {imageMediaId ? 'Not synced yet' : 'Add photo'}
          </Text>
        </>
      )}
    </Touchable>
  );
}
