import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import {
  createFlatItemFormSchema,
  getFlatItemFormValues,
} from '../../data/flatItems/flatItemForm';
import { ZERO_AMOUNT } from '../../data/money/arithmetic';
import {
  useDeleteFlatItemMutation,
  useSaveFlatItemMutation,
} from '../../store/flatItemsApi';
import BilledBanner from '../shared/BilledBanner';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useRecordId } from '../shared/useRecordId';
import { useStoredValues } from '../shared/useStoredValues';
import type { FlatItem } from '../../models/records/flatItem';
import type { FlatItemRow } from '../../store/flatItemsApi';

type Props = Pick<FlatItemRow, 'invoice'> & {
  projectId: string;
  item: FlatItem | null;
};

export default function FlatItemForm({ projectId, item, invoice }: Props) {
  const formatter = useFormatter();
  const today = useToday();
  const schema = createFlatItemFormSchema(formatter);
  const initialValues = getFlatItemFormValues(formatter, item, today);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });
  useStoredValues(form, item && initialValues);
  const { control, formState, handleSubmit } = form;
  const typedPrice = useWatch({ control, name: 'price' });
  const amount = schema.shape.price.safeParse(typedPrice).data?.amount;
  const [saveFlatItem] = useSaveFlatItemMutation();
  const [deleteFlatItem] = useDeleteFlatItemMutation();
  const { run, isRunning } = useAction();
  const recordId = useRecordId(item?.id);
  const { leave } = useDiscardGuard(formState.isDirty);
  const isLocked = invoice !== null;
  const fieldProps = { control, isDisabled: isLocked };

  const handleSave = handleSubmit(fields =>
    run(() => saveFlatItem({ ...fields, id: recordId, projectId }).unwrap(), {
      errorTitle: 'Couldn’t save the item',
      onSuccess: () => leave(),
    }),
  );

  return (
    <Screen
      variant="modal"
      title={item ? 'Flat-rate item' : 'New item'}
      cancelLabel={isLocked ? 'Close' : undefined}
      footer={
        !isLocked && (
          <Button
            label="Save item"
            isLoading={isRunning}
            onPress={handleSave}
          />
        )
      }
    >
      {invoice && <BilledBanner invoice={invoice} />}
      <Card>
        <TextField
          {...fieldProps}
          name="description"
          label="Description"
          placeholder="What you’re billing for"
          autoFocus={!item}
        />
        <DateField {...fieldProps} name="date" label="Date" />
        <NumberField {...fieldProps} name="price.quantity" label="Quantity" />
        <NumberField
          {...fieldProps}
          name="price.unitRate"
          label="Price each"
          prefix={formatter.currencySymbol}
        />
      </Card>
      <Card isPadded>
        <AmountRow
          label="Total"
          value={formatter.formatAmount(amount ?? ZERO_AMOUNT)}
          isTotal
        />
      </Card>
      {item && !isLocked && (
        <DeleteRecordCard
          name="item"
          recordKey={{ collection: 'flatItems', id: item.id }}
          deleteRecord={deleteFlatItem}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
