import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Row from '../../components/Row';
import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { describeConflict } from '../../data/sync/describeConflict';
import { describeRecord } from '../../data/sync/describeRecord';
import {
  useDismissConflictMutation,
  useRenumberInvoiceMutation,
  useRestoreConflictMutation,
} from '../../store/syncApi';
import { useAction } from '../shared/useAction';
import type { GuardTap } from './useDoubleTapGuard';
import type { SyncConflict } from '../../models/sync';

const MAXIMUM_RECORD_COUNT = 5;

type Props = { conflict: SyncConflict; guardTap: GuardTap };

export default function ConflictCard({ conflict, guardTap }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const { run } = useAction();
  const [dismissConflict] = useDismissConflictMutation();
  const [restoreConflict] = useRestoreConflictMutation();
  const [renumberInvoice] = useRenumberInvoiceMutation();
  const { title, message, dismissLabel } = describeConflict(conflict);
  const { invoices, records } = conflict;
  // Entries of one project and date have the same label.
  const recordLabels = [
    ...new Set(
      records.map(
        record =>
          `${describeRecord(record, formatter)}${record.isDeleted ? ' (deleted)' : ''}`,
      ),
    ),
  ];

  const renumberAndOpen = (invoiceId: string) =>
    run(() => renumberInvoice(invoiceId).unwrap(), {
      successMessage: 'Renumbered. Now send it again.',
      onSuccess: () => navigation.navigate('InvoiceDetail', { invoiceId }),
    });

  const handleRenumber = () => {
    dialogs
      .choose({
        title: 'Which invoice gets a new number?',
        message:
          'Send it again afterward, so that your client has the new one.',
        actions: invoices.map(({ id, clientName, total }) => ({
          value: id,
          label: `${clientName}, ${formatter.formatAmount(total)}`,
        })),
      })
      .then(invoiceId => invoiceId !== null && renumberAndOpen(invoiceId));
  };

  const handleDismiss = () =>
    run(() => dismissConflict(conflict.id).unwrap(), {
      successMessage: 'Warning dismissed',
      undo: () => restoreConflict(conflict.id).unwrap(),
    });

  return (
    <Card>
      <RowFrame>
        <Stack gap="sm" isFlexible>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary" color="muted">
            {message}
          </Text>
          {recordLabels.slice(0, MAXIMUM_RECORD_COUNT).map(label => (
            <Text key={label} variant="section" color="warning">
              {label}
            </Text>
          ))}
          {recordLabels.length > MAXIMUM_RECORD_COUNT && (
            <Text variant="section" color="warning">
              And {recordLabels.length - MAXIMUM_RECORD_COUNT} more
            </Text>
          )}
        </Stack>
      </RowFrame>
      {invoices.map(({ id, number, clientName, total }) => (
        <Row
          key={id}
          glyph={{ icon: 'file-text', color: 'purple', shape: 'square' }}
          title={`Invoice ${number}`}
          subtitle={clientName}
          value={formatter.formatAmount(total)}
          hasChevron
          onPress={() =>
            navigation.navigate('InvoiceDetail', { invoiceId: id })
          }
        />
      ))}
      {conflict.kind === 'duplicateNumber' && (
        <ActionRow label="Give one a new number" onPress={handleRenumber} />
      )}
      <ActionRow label={dismissLabel} onPress={() => guardTap(handleDismiss)} />
    </Card>
  );
}
