import Button from '../../components/Button';
import Columns from '../../components/Columns';
import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { describeRecord } from '../../data/sync/describeRecord';
import { formatFieldValue } from '../../data/sync/formatFieldValue';
import { formatInstant } from '../../data/sync/formatInstant';
import { getFieldLabel } from '../../data/sync/getFieldLabel';
import { useRestoreRecordMutation } from '../../store/coreApi';
import {
  useDismissReplacedEditMutation,
  useRestoreReplacedEditMutation,
  useUndoReplacedEditRestoreMutation,
} from '../../store/syncApi';
import { useAction } from '../shared/useAction';
import type { GuardTap } from './useDoubleTapGuard';
import type { ReplacedEditView } from '../../models/sync';

type Props = { edit: ReplacedEditView; guardTap: GuardTap };

export default function ReplacedEditRow({ edit, guardTap }: Props) {
  const formatter = useFormatter();
  const { getUtcOffset } = useServices().clock;
  const { run } = useAction();
  const [restoreEdit] = useRestoreReplacedEditMutation();
  const [undoRestore] = useUndoReplacedEditRestoreMutation();
  const [dismissEdit] = useDismissReplacedEditMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const { id, record, editedAtMs, comparisons } = edit;
  const title = describeRecord(record, formatter);
  const locale = { formatter, getUtcOffset };

  const handleRestore = () =>
    run(() => restoreEdit(id).unwrap(), {
      successMessage: 'Edit restored',
      undo: overwritten => undoRestore(overwritten).unwrap(),
    });

  const handleDismiss = () =>
    run(() => dismissEdit(id).unwrap(), {
      successMessage: 'Edit dismissed',
      undo: () => restoreRecord({ collection: 'replacedEdits', id }).unwrap(),
    });

  return (
    <RowFrame>
      <Stack isFlexible>
        <Stack gap="xxs">
          <Text variant="label">{title}</Text>
          <Text variant="secondary" color="muted">
            Edited{' '}
            {formatInstant(formatter, editedAtMs, getUtcOffset(editedAtMs))}
          </Text>
        </Stack>
        {comparisons.map(({ name, replacedValue, currentValue }) => (
          <Stack key={name} gap="xxs">
            <Text variant="caption" color="muted">
              {getFieldLabel(name)}
            </Text>
            <Text>{formatFieldValue(name, replacedValue, locale)}</Text>
            <Text variant="secondary" color="muted">
              Now:{' '}
              {record.isDeleted
                ? 'Deleted'
                : formatFieldValue(name, currentValue, locale)}
            </Text>
          </Stack>
        ))}
        <Columns>
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            icon="rotate-ccw"
            variant="secondary"
            isCompact
            onPress={() => guardTap(handleRestore)}
          />
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss ${title}`}
            variant="secondary"
            isCompact
            onPress={() => guardTap(handleDismiss)}
          />
        </Columns>
      </Stack>
    </RowFrame>
  );
}
