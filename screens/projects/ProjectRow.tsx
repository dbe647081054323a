import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { summarizeTerms } from '../../data/pay/labels';
import ClockInButton from '../timer/ClockInButton';
import type { ProjectSummary } from '../../models/projectSummary';

type Props = {
  project: ProjectSummary;
  /** Set in a list that holds only archived projects. */
  isTagHidden?: boolean;
};

export default function ProjectRow({ project, isTagHidden = false }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { id, name, icon, color, unbilledAmount, isArchived } = project;
  const termsText = summarizeTerms(
    getTermsOnDate(project.terms, today),
    formatter,
  );
  const billingText =
    unbilledAmount === 0
      ? 'nothing to invoice'
      : `${formatter.formatAmount(unbilledAmount)} to invoice`;

  return (
    <Row
      glyph={{ icon, color }}
      title={name}
      subtitle={`${termsText} · ${billingText}`}
      tag={
        isArchived && !isTagHidden
          ? { label: 'Archived', tone: 'neutral' }
          : undefined
      }
      trailing={
        !isArchived && <ClockInButton projectId={id} projectName={name} />
      }
      onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
    />
  );
}
