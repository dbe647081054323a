import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import { useIsLargeText } from '../../components/useIsLargeText';
import AmountInput from './AmountInput';
import ReceiptTile from './ReceiptTile';
import type { ExpenseFormHandle } from './useExpenseForm';
import type { ReceiptPhoto } from './useReceiptPhoto';

type Props = {
  form: ExpenseFormHandle;
  photo: ReceiptPhoto;
  autoFocus: boolean;
};

/** The photo beside the amount, so that one can be checked against the other. */
export default function ReceiptCard({
  form,
  photo,
  autoFocus,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [imageMediaId, amount] = useWatch({
    control: form.control,
    name: ['imageMediaId', 'amount'],
  });
  const { isBusy, readAmountText, choosePhoto, rotatePhoto, removePhoto } =
    photo;
  const isAmountRead = amount === readAmountText;

  return (
    <Card isPadded>
      <Stack
        direction={isLargeText ? 'column' : 'row'}
        gap="lg"
        align="stretch"
      >
        <ReceiptTile
          imageMediaId={imageMediaId}
          onPress={
            imageMediaId
              ? () => navigation.navigate('ReceiptImage', { imageMediaId })
              : choosePhoto
          }
        />
        <Stack
          isFlexible={!isLargeText}
          justify={imageMediaId ? 'space-between' : 'center'}
        >
          <Stack gap="xs">
            <AmountInput form={form} autoFocus={autoFocus} />
            <Stack direction="row">
              {isBusy && <Tag tone="neutral" label="Reading…" />}
              {!isBusy && isAmountRead && !!imageMediaId && (
                <Tag tone="success" icon="check" label="Read from photo" />
              )}
            </Stack>
          </Stack>
          {!!imageMediaId && (
            <Stack direction="row" gap="xs">
              <IconButton
                icon="rotate-cw"
                accessibilityLabel="Rotate photo"
                isDisabled={isBusy}
                onPress={() => rotatePhoto(imageMediaId)}
              />
              <IconButton
                icon="camera"
                accessibilityLabel="Replace photo"
                isDisabled={isBusy}
                onPress={choosePhoto}
              />
              <IconButton
                icon="trash-2"
                accessibilityLabel="Remove photo"
                tone="danger"
                isDisabled={isBusy}
                onPress={removePhoto}
              />
            </Stack>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
