import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { countExportedRecords } from '../../data/exports/exportFormats';
import { ALL_DATES } from '../../data/exports/exportPeriods';
import { useCountExportRecordsQuery } from '../../store/transferApi';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import FormatRow from './FormatRow';
import { FORMAT_SECTIONS } from './formatSections';
import ScopeCard from './ScopeCard';
import { EXPORT_ERROR, useShareExport } from './useShareExport';

import type { ScopeChoice } from './ScopeCard';
import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ExportCounts } from '../../data/exports/types';

const EVERYTHING: ScopeChoice = {
  period: 'all',
  range: ALL_DATES,
  clientId: null,
  projectId: null,
};

export default function ExportScreen() {
  const navigation = useNavigation();
  const { run } = useAction();
  const { progress, shareExport } = useShareExport();
  const [choice, setChoice] = useState(EVERYTHING);
  const { period, ...scope } = choice;
  const query = useCountExportRecordsQuery(scope);
  const isEverything = period === 'all' && !scope.clientId && !scope.projectId;

  const handleExport = (format: ExportFormat) => {
    if (format === 'xero-invoices') {
      navigation.navigate('XeroExport', scope);
    } else {
      run(() => shareExport(format, scope), EXPORT_ERROR);
    }
  };

  const emptyState = isEverything ? (
    <EmptyState
      icon="share"
      title="Nothing to export yet"
      message="Once you’ve logged hours, expenses or invoices, you can export them here."
    />
  ) : (
    <EmptyState
      icon="calendar"
      tone="neutral"
      title="Nothing in this selection"
      message="Choose another period, client or project."
      action={{
        label: 'Show everything',
        onPress: () => setChoice(EVERYTHING),
      }}
    />
  );

  const renderFormats = (counts: ExportCounts) =>
    FORMAT_SECTIONS.map(({ title, footnote, color, options }) => (
      <Section key={title} title={title} footnote={footnote}>
        <Card>
          {options.map(option => (
            <FormatRow
              key={option.format}
              option={option}
              color={color}
              recordCount={countExportedRecords(option.format, counts)}
              percent={
                progress?.format === option.format ? progress.percent : null
              }
              onPress={() => handleExport(option.format)}
            />
          ))}
        </Card>
      </Section>
    ));

  return (
    <Screen variant="pushed" title="Export">
      <ScopeCard value={choice} onChange={setChoice} />
      <QueryView query={query}>
        {counts =>
          Object.values(counts).some(Boolean)
            ? renderFormats(counts)
            : emptyState
        }
      </QueryView>
    </Screen>
  );
}
