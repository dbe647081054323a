import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { summarizeTerms } from '../../data/pay/labels';
import { useSaveProjectMutation } from '../../store/projectEditApi';
import { useListProjectSummariesQuery } from '../../store/projectsApi';
import { useAction } from '../shared/useAction';
import { useTimerActions } from './useTimerActions';
import type { Project } from '../../models/records/project';

type Props = {
  project: Project;
  /** The other project whose timer is running. */
  runningProjectName: string | null;
};

export default function ClockInCard({ project, runningProjectName }: Props) {
  const formatter = useFormatter();
  const terms = getTermsOnDate(project.terms, useToday());
  const isLargeText = useIsLargeText();
  const { handleClockIn } = useTimerActions();
  const [saveProject] = useSaveProjectMutation();
  const { run } = useAction();
  const summary = useListProjectSummariesQuery().data?.find(
    ({ id }) => id === project.id,
  );

  const handleUnarchive = () =>
    run(
      () =>
        saveProject({ id: project.id, fields: { isArchived: false } }).unwrap(),
      { errorTitle: 'Couldn’t unarchive the project' },
    );

  return (
    <HeroCard>
      <Stack gap="lg">
        <Stack
          direction="row"
          justify="space-between"
          gap="sm"
          isWrapping={isLargeText}
        >
          <Text variant="secondary" numberOfLines={1}>
            {summary?.clientName}
          </Text>
          <Tag label={summarizeTerms(terms, formatter)} />
        </Stack>
        <Stack gap="none" align="center">
          <Text variant="display" isFitted>
            {summary ? formatter.formatAmount(summary.unbilledAmount) : '–'}
          </Text>
          <Text variant="secondary">
            {summary?.unbilledAmount === 0
              ? 'nothing to invoice'
              : 'not invoiced yet'}
          </Text>
        </Stack>
        {project.isArchived ? (
          <Stack gap="sm">
            <Button
              label="Unarchive"
              icon="archive"
              onPress={handleUnarchive}
            />
            <Text variant="caption" align="center">
              Unarchive this project to clock in again
            </Text>
          </Stack>
        ) : (
          <Stack gap="sm">
            <Button
              label="Clock In"
              icon="play"
              onPress={() => handleClockIn(project.id)}
            />
            {!!runningProjectName && (
              <Text variant="caption" align="center">
                Saves your timer on {runningProjectName} first
              </Text>
            )}
          </Stack>
        )}
      </Stack>
    </HeroCard>
  );
}
