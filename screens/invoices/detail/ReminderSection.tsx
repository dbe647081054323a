import Section from '../../../components/Section';
import { useSaveReminderDaysMutation } from '../../../store/invoicesApi';
import { useAction } from '../../shared/useAction';
import ReminderDaysPicker from '../ReminderDaysPicker';
import type { Invoice } from '../../../models/records/invoice';

type Props = { invoice: Invoice };

export default function ReminderSection({ invoice }: Props) {
  const [saveReminderDays] = useSaveReminderDaysMutation();
  const { run } = useAction();

  return (
    <Section title="Reminders">
      <ReminderDaysPicker
        value={invoice.reminderDays}
        onChange={reminderDays =>
          run(() =>
            saveReminderDays({ invoiceId: invoice.id, reminderDays }).unwrap(),
          )
        }
      />
    </Section>
  );
}
