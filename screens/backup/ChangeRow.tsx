import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import { useFormatter } from '../../context/useFormatter';

import type { ChangeCounts } from '../../data/backup/restoreChanges';

const KIND_TONES = [
  ['added', 'success'],
  ['changed', 'warning'],
  ['removed', 'danger'],
] as const;

type Props = { counts: ChangeCounts };

export default function ChangeRow({ counts }: Props) {
  const { formatNumber } = useFormatter();
  const tags =
    counts.collection === 'settings'
      ? [{ label: 'Changed', tone: 'warning' as const }]
      : KIND_TONES.filter(([kind]) => counts[kind] > 0).map(([kind, tone]) => ({
          label: `${formatNumber(counts[kind])} ${kind}`,
          tone,
        }));

  return (
    <Row
      title={counts.label}
      trailing={
        <Stack gap="xs" align="flex-end">
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Stack>
      }
    />
  );
}
