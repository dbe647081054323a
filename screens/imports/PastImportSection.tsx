import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { parseImportId } from '../../data/imports/importIds';
import { useListPastImportsQuery } from '../../store/transferApi';
import { useTransferTexts } from '../transfer/useTransferTexts';
import { useUndoImport } from './useUndoImport';

import type { PastImport } from '../../store/transferApi';

export default function PastImportSection() {
  const { formatInstant, formatCount } = useTransferTexts();
  const { data: pastImports = [] } = useListPastImportsQuery();
  const { undo, pendingId } = useUndoImport();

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
            isLoading={pendingId === importId}
            onPress={() => undo(pastImport)}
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
