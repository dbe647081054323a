import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { xeroOptionsSchema } from '../../data/exports/xeroOptions';
import { useSaveXeroOptionsMutation } from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { EXPORT_ERROR, useShareExport } from './useShareExport';

import type { ExportScope, XeroOptions } from '../../data/exports/types';

type Props = { scope: ExportScope; options: XeroOptions };

export default function XeroExportForm({ scope, options }: Props) {
  const { run, isRunning } = useAction();
  const [saveOptions] = useSaveXeroOptionsMutation();
  const { progress, shareExport } = useShareExport();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(xeroOptionsSchema),
    defaultValues: options,
  });

  const handleExport = handleSubmit(values =>
    run(async () => {
      await saveOptions(values).unwrap();
      await shareExport('xero-invoices', scope);
    }, EXPORT_ERROR),
  );

  return (
    <Screen
      variant="pushed"
      title="Xero invoices"
      footer={
        <Button
          label={
            progress ? `Exporting… ${progress.percent}%` : 'Export for Xero'
          }
          icon="share"
          isLoading={isRunning}
          onPress={handleExport}
        />
      }
    >
      <Section footnote="Type these exactly as they appear in Xero’s chart of accounts and tax rates, and import the file there as tax exclusive. They’re remembered for next time.">
        <Card>
          <TextField
            control={control}
            name="accountCode"
            label="Sales account code"
            kind="code"
            placeholder="Like 400"
          />
          <TextField
            control={control}
            name="untaxedType"
            label="Tax rate for lines without sales tax"
            kind="name"
          />
          <TextField
            control={control}
            name="taxedType"
            label="Tax rate for lines with sales tax"
            kind="name"
          />
        </Card>
      </Section>
    </Screen>
  );
}
