import { StyleSheet, View } from 'react-native';
import type { ComponentProps } from 'react';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { SOURCE_LABELS } from '../../data/imports/columns';
import { spacing } from '../../styles/metrics';
import { useTransferTexts } from '../transfer/useTransferTexts';
import ImportNotices from './ImportNotices';
import ImportTotalsCard from './ImportTotalsCard';

import type { ImportSummary } from '../../data/imports/importPlan';
import type { ImportBilling } from '../../data/imports/types';

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
});

type Item = { id: string; rowProps: ComponentProps<typeof Row> };

type Props = {
  summary: ImportSummary;
  billing: ImportBilling;
  onConfirm: () => void;
  onChooseFile: () => void;
};

export default function ImportSummaryStep({
  summary,
  billing,
  onConfirm,
  onChooseFile,
}: Props) {
  const { formatAmount } = useFormatter();
  const { formatCount, formatRange } = useTransferTexts();
  const { range, totals } = summary;
  const sourceLabel = SOURCE_LABELS[summary.source];

  const projects = summary.projects.map((project): Item => ({
    id: project.id,
    rowProps: {
      title: project.name,
      subtitle: `${formatDuration(project.workedMinutes)} · ${project.clientName}`,
      value: formatAmount(project.amount),
      tag: project.isNew ? { label: 'New project', tone: 'info' } : undefined,
    },
  }));
  const skipped = Object.entries({
    'Already in Straight Time': summary.duplicateCount,
    'Breaks and time off': summary.timeOffCount,
    'Under half a minute': summary.emptyCount,
  })
    .filter(([, count]) => count > 0)
    .map(([title, count]): Item => ({
      id: title,
      rowProps: { title, detail: formatCount(count, 'row') },
    }));
  const refused = summary.refusals.map(({ rowNumber, cause }): Item => ({
    id: String(rowNumber),
    rowProps: { title: `Row ${rowNumber}`, subtitle: cause },
  }));

  const header = (
    <Stack>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {range ? 'Ready to import' : 'Nothing new to import'}
        </Text>
        <Text color="muted">
          {range
            ? `${sourceLabel}, ${formatRange(range)}.`
            : 'None of this file’s rows would be added.'}
        </Text>
      </View>
      {range && <ImportTotalsCard summary={summary} billing={billing} />}
      <ImportNotices summary={summary} />
    </Stack>
  );

  return (
    <Screen
      variant="pushed"
      body="list"
      footer={
        range ? (
          <Button
            label={`Import ${formatCount(totals.entryCount, 'entry', 'entries')}`}
            onPress={onConfirm}
          />
        ) : (
          <Button label="Choose another file" onPress={onChooseFile} />
        )
      }
    >
      <CardList
        header={header}
        sections={[
          { key: 'projects', title: 'Projects', items: projects },
          { key: 'skipped', title: 'Skipped', items: skipped },
          { key: 'refused', title: 'Can’t be imported', items: refused },
        ]}
        getKey={item => item.id}
        renderItem={item => <Row {...item.rowProps} />}
      />
    </Screen>
  );
}
