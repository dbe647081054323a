import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { parseImportId } from '../../data/imports/importIds';
import { useListPastImportsQuery } from '../../store/transferApi';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { PastImport } from '../../store/transferApi';

type Props = { onUndo: (pastImport: PastImport) => void };

export default function PastImportSection({ onUndo }: Props) {
  const { formatInstant, formatCount } = useTransferTexts();
  const { data: pastImports = [] } = useListPastImportsQuery();

  const renderRow = (pastImport: PastImport) => {
    const { importId, entryCount } = pastImport;
    const { timeMs, sourceLabel } = parseImportId(importId);
    return (
      <Row
        key={importId}
        title={`${sourceLabel}, ${formatCount(entryCount, 'entry', 'entries')}`}
        subtitle={formatInstant(timeMs)}
        trailing={
          <Button
            label="Undo"
            accessibilityLabel={`Undo the import from ${sourceLabel}`}
            variant="secondary"
            isCompact
            onPress={() => onUndo(pastImport)}
          />
        }
      />
    );
  };

  if (pastImports.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier imports">
      <Card>{pastImports.map(renderRow)}</Card>
    </Section>
  );
}
