import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import { ERROR_TEXTS } from '../../data/errors/errorTexts';
import { suggestBreak } from '../../data/time/suggestBreak';
import BreakRow from './BreakRow';
import type { ErrorCode } from '../../data/errors/errorTexts';
import type { ClockInterval } from '../../data/time/createShift';

type Props = {
  times: ClockInterval & { breaks: ClockInterval[] };
  problem: { code: ErrorCode; breakIndex: number | null } | null;
  maximumCount?: number;
  onChange: (breaks: ClockInterval[]) => void;
};

export default function BreaksCard({
  times,
  problem,
  maximumCount = Infinity,
  onChange,
}: Props) {
  const { breaks } = times;
  const rows = breaks.map((interval, index) => ({
    interval,
    index,
    label: breaks.length === 1 ? 'Break' : `Break ${index + 1}`,
  }));

  return (
    <Card>
      {rows.map(({ interval, index, label }) => (
        <BreakRow
          key={label}
          label={label}
          value={interval}
          error={
            problem?.breakIndex === index
              ? ERROR_TEXTS[problem.code]
              : undefined
          }
          onChange={edited =>
            onChange(breaks.map(other => (other === interval ? edited : other)))
          }
          onRemove={() => onChange(breaks.filter(other => other !== interval))}
        />
      ))}
      {breaks.length < maximumCount && (
        <ActionRow
          label="Add break"
          icon="plus"
          onPress={() => onChange([...breaks, suggestBreak(times)])}
        />
      )}
    </Card>
  );
}
