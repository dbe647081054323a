import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import FilterPills from '../../components/FilterPills';
import NumberField from '../../components/form/NumberField';
import RowFrame from '../../components/RowFrame';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import { getPreset, getPresetValues } from '../../data/pay/forms/presets';
import { parseTerms } from '../../data/pay/forms/termsForm';
import { getBaseRate } from '../../data/pay/rates';
import PayRuleFields from '../pay/PayRuleFields';
import CrewTermsFields from './CrewTermsFields';
import SampleDay from './SampleDay';
import { useProjectFields } from './useProjectFields';
import type { Option } from '../../components/types';
import type { Preset } from '../../data/pay/forms/presets';
import type { TermsValues } from '../../data/pay/forms/termsForm';

const PRESETS: Option<Preset>[] = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'hourlyWithOvertime', label: 'Hourly with overtime' },
  { value: 'dayRate', label: 'Day rate' },
  { value: 'filmCrew', label: 'Film crew' },
  { value: 'flat', label: 'Flat rate' },
];

export default function TermsFields() {
  const formatter = useFormatter();
  const { defaultPayRules } = useSettings();
  const { control, setValues } = useProjectFields();
  const values = useWatch({ control, compute: (all: TermsValues) => all });
  const { pricing } = values;
  const preset = getPreset(values);
  const terms = parseTerms(values, formatter);
  const baseRate = terms && getBaseRate(terms);

  const handlePresetChange = (value: Preset) => {
    if (value !== preset) {
      setValues(getPresetValues(value, defaultPayRules));
    }
  };

  return (
    <Section
      title="Pay"
      footnote={
        pricing === 'flat'
          ? 'Entries record your hours and no pay. Add what you charge as flat-rate items on the project.'
          : undefined
      }
    >
      <Card>
        <RowFrame>
          <Stack isFlexible>
            <FilterPills
              accessibilityLabel="How you’re paid"
              options={PRESETS}
              value={preset}
              isWrapping
              onChange={handlePresetChange}
            />
          </Stack>
        </RowFrame>
        {pricing === 'hourly' && (
          <NumberField
            control={control}
            name="hourlyRate"
            label="Rate per hour"
            prefix={formatter.currencySymbol}
          />
        )}
        {pricing === 'dayRate' && (
          <>
            <NumberField
              control={control}
              name="dayRate"
              label="Rate per day"
              prefix={formatter.currencySymbol}
            />
            <NumberField
              control={control}
              name="dayRateHours"
              label="Day length"
              description={
                baseRate
                  ? `Base rate ${formatter.formatRate(baseRate)} an hour`
                  : undefined
              }
              suffix="hours"
            />
          </>
        )}
      </Card>
      {pricing !== 'flat' && (
        <>
          <SampleDay terms={terms} />
          <PayRuleFields isDayRate={pricing === 'dayRate'} />
          {/* Remounted, and so expanded, when the crew preset is chosen. */}
          <CrewTermsFields
            key={String(preset === 'filmCrew')}
            values={values}
          />
        </>
      )}
    </Section>
  );
}
