import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { describeRecord } from '../../data/sync/describeRecord';
import { useListSyncProblemsQuery } from '../../store/syncApi';
import type { SyncProblem } from '../../models/sync';

const MAXIMUM_ROW_COUNT = 10;

function describeProblem({ subject, code }: SyncProblem): string {
  const noun = subject === 'file' ? 'Its file' : 'It';
  switch (code) {
    case 'tooLarge':
      return `${noun} is too large for your server, and stays on this device.`;
    case 'invalid':
      return `${noun} was refused by your server, and stays on this device.`;
    case 'unreadable':
      return 'It is saved, but this version can’t show it. Update the app.';
  }
}

export default function SyncProblemsSection() {
  const formatter = useFormatter();
  const { data: problems = [] } = useListSyncProblemsQuery();
  const hiddenCount = problems.length - MAXIMUM_ROW_COUNT;

  if (problems.length === 0) {
    return null;
  }
  return (
    <Section
      title="Not synced"
      footnote={hiddenCount > 0 ? `And ${hiddenCount} more.` : undefined}
    >
      <Card>
        {problems.slice(0, MAXIMUM_ROW_COUNT).map(problem => (
          <Row
            key={`${problem.subject}/${problem.record.id}/${problem.code}`}
            title={describeRecord(problem.record, formatter)}
            subtitle={describeProblem(problem)}
          >
            <Text variant="caption" color="muted" selectable>
              ID {problem.record.id}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
