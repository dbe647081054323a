import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberField from '../../components/form/NumberField';
import SelectField from '../../components/form/SelectField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { createTaxRatesFormSchema } from '../../data/tax/taxForms';
import { getYear } from '../../utils/calendarDate';
import { FILING_STATUS_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useStoredValues } from '../shared/useStoredValues';
import type { ScreenProps } from '../../models/routes/routes';

export default function TaxRatesScreen({ route }: ScreenProps<'TaxRates'>) {
  const { taxYear } = route.params;
  const formatter = useFormatter();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const isYearInProgress = taxYear >= getYear(useToday());
  const isUsd = settings.currency === 'USD';
  const storedProfit = settings.expectedProfits[taxYear] ?? null;
  const storedValues = {
    filingStatus: settings.filingStatus,
    incomeTaxBasisPoints: formatter.formatInput(
      settings.incomeTaxBasisPoints,
      2,
    ),
    stateTaxBasisPoints: formatter.formatInput(settings.stateTaxBasisPoints, 2),
    expectedProfit:
      storedProfit === null ? '' : formatter.formatAmountInput(storedProfit),
  };
  const form = useForm({
    resolver: zodResolver(createTaxRatesFormSchema(formatter)),
    defaultValues: storedValues,
  });
  useStoredValues(form, storedValues);
  const { control, formState, handleSubmit } = form;
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(({ expectedProfit, ...fields }) => {
    const expectedProfits = {
      ...settings.expectedProfits,
      [taxYear]: expectedProfit,
    };
    return updateSettings({ ...fields, expectedProfits }, () => leave());
  });

  return (
    <Screen
      variant="modal"
      title="Tax rates"
      footer={<Button label="Save rates" onPress={handleSave} />}
    >
      <Section footnote="Last year’s income tax divided by last year’s profit is a good start.">
        <Card>
          <NumberField
            control={control}
            name="incomeTaxBasisPoints"
            label="Income tax"
            description="Your average rate"
            suffix="%"
          />
          <NumberField
            control={control}
            name="stateTaxBasisPoints"
            label={isUsd ? 'State tax' : 'Local tax'}
            suffix="%"
          />
          {isUsd && (
            <SelectField
              control={control}
              name="filingStatus"
              label="Filing status"
              options={FILING_STATUS_OPTIONS}
            />
          )}
        </Card>
      </Section>
      {isYearInProgress && (
        <Section footnote="Leave it empty to project the year from your profit so far.">
          <Card>
            <NumberField
              control={control}
              name="expectedProfit"
              label={`Expected profit in ${taxYear}`}
              prefix={formatter.currencySymbol}
              placeholder="–"
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
