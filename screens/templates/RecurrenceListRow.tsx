import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import SwipeableRow from '../../components/SwipeableRow';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { findNextDate, formatSchedule } from '../../data/time/recurrences';
import { formatTemplateTimes } from '../../data/time/templates';
import { useDeleteRecurrenceMutation } from '../../store/templatesApi';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import type { Recurrence } from '../../models/records/recurrence';
import type { Template } from '../../models/records/template';

type Props = { recurrence: Recurrence; template: Template };

export default function RecurrenceListRow({ recurrence, template }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { weekStartDay } = useSettings();
  const [deleteRecurrence] = useDeleteRecurrenceMutation();
  const runDeletion = useRecordDeletion();
  const nextDate = findNextDate(recurrence, useToday());

  return (
    <SwipeableRow
      actions={[
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onPress: () =>
            runDeletion({
              name: 'recurring entry',
              recordKey: { collection: 'recurrences', id: recurrence.id },
              deleteRecord: deleteRecurrence,
            }),
        },
      ]}
    >
      <Row
        title={template.name}
        subtitle={formatSchedule(formatter, recurrence, weekStartDay)}
        tag={
          nextDate
            ? { label: `Next ${formatter.formatDate(nextDate, 'monthDay')}` }
            : { label: 'Ended', tone: 'neutral' }
        }
        onPress={() =>
          navigation.navigate('RecurrenceEdit', {
            projectId: template.projectId,
            recurrenceId: recurrence.id,
          })
        }
      >
        <Text variant="secondary" color="muted">
          {formatTemplateTimes(formatter, template)}
        </Text>
      </Row>
    </SwipeableRow>
  );
}
