import Card from '../../components/Card';
import PermissionNotice from '../../components/PermissionNotice';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { formatCount } from '../../data/format/text';
import { REMINDER_MINUTE_OF_DAY } from '../../data/invoices/listReminders';
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from '../../store/coreApi';
import { sortBy } from '../../utils/collections';
import { useAction } from '../shared/useAction';

const OFFERED_DAYS = [0, 1, 3, 7, 14, 21, 30, 60];

type Props = { value: number[]; onChange: (days: number[]) => void };

export default function ReminderDaysPicker({ value, onChange }: Props) {
  const { formatTime } = useFormatter();
  const { permissions } = useServices();
  const { data: status } = useGetPermissionStatusQuery('notifications');
  const [requestPermission] = useRequestPermissionMutation();
  const { run } = useAction();
  const allDays = sortBy(new Set([...OFFERED_DAYS, ...value]), Number);
  const isBlocked = value.length > 0 && !!status && status !== 'granted';

  const handleToggle = (toggled: number): void =>
    onChange(allDays.filter(day => value.includes(day) !== (day === toggled)));

  return (
    <>
      <Card isPadded>
        <Text variant="secondary" color="muted">
          While the invoice is unpaid, you get a notification at{' '}
          {formatTime(REMINDER_MINUTE_OF_DAY)} this long after its due date.
        </Text>
        <Stack direction="row" gap="xs" isWrapping>
          {allDays.map(day => (
            <Pill
              key={day}
              variant="checkbox"
              label={day === 0 ? 'On the day' : formatCount(day, 'day')}
              isSelected={value.includes(day)}
              onPress={() => handleToggle(day)}
            />
          ))}
        </Stack>
      </Card>
      {isBlocked && (
        <PermissionNotice
          icon="bell-off"
          title="Notifications are off"
          message="Reminders can’t reach you until you allow them. Overdue invoices still show on the Invoices tab."
          action={
            status === 'denied'
              ? {
                  label: 'Open Settings',
                  onPress: () => run(permissions.openSystemSettings),
                }
              : {
                  label: 'Allow notifications',
                  onPress: () =>
                    run(() => requestPermission('notifications').unwrap()),
                }
          }
        />
      )}
    </>
  );
}
