import ActionRow from '../../../components/ActionRow';
import { useFormatter } from '../../../context/useFormatter';
import { useWaiveAdjustmentMutation } from '../../../store/invoicesApi';
import { useAction } from '../../shared/useAction';
import type { BillableItem } from '../../../models/invoiceDraft';
import type { Amount } from '../../../models/money';

type Props = { item: BillableItem };

export default function WaiveAdjustmentRow({ item }: Props) {
  const { formatAmount } = useFormatter();
  const [waiveAdjustment] = useWaiveAdjustmentMutation();
  const { run } = useAction();
  const saveWaiver = (amount: Amount | null) =>
    waiveAdjustment({
      projectId: item.projectId,
      workDate: item.date,
      amount,
    }).unwrap();

  return (
    <ActionRow
      label={`Never bill this ${formatAmount(item.amount)}`}
      icon="slash"
      onPress={() =>
        run(() => saveWaiver(item.amount), {
          successMessage: `${formatAmount(item.amount)} waived`,
          undo: () => saveWaiver(null),
        })
      }
    />
  );
}
