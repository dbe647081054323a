import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SelectRow from '../../components/SelectRow';
import { useSettings } from '../../context/useSettings';
import { formatDuration } from '../../data/format/text';
import { useHasStoredAmountsQuery } from '../../store/projectsApi';
import MileageRatesRow from '../mileage/MileageRatesRow';
import PerDiemRatesRow from '../perDiem/PerDiemRatesRow';
import {
  CURRENCY_OPTIONS,
  ROUNDING_OPTIONS,
  WEEK_START_OPTIONS,
} from './settingOptions';
import SettingsLinkRow from './SettingsLinkRow';
import { useSettingsUpdate } from './useSettingsUpdate';

const CURRENCY_GLYPH = {
  icon: 'dollar-sign',
  color: 'gray',
  shape: 'square',
} as const;

export default function PaySettingsSection() {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const { data: isCurrencyFixed = true } = useHasStoredAmountsQuery();
  const { overtimeAfterMinutes } = settings.defaultPayRules;

  return (
    <Section title="Pay and rates">
      <Card>
        <SelectRow
          glyph={{ icon: 'clock', color: 'orange', shape: 'square' }}
          label="Rounding"
          options={ROUNDING_OPTIONS}
          value={settings.roundingMinutes}
          onChange={roundingMinutes => updateSettings({ roundingMinutes })}
        />
        <SettingsLinkRow
          icon="trending-up"
          color="purple"
          title="Overtime defaults"
          detail={
            overtimeAfterMinutes === null
              ? 'Off'
              : `After ${formatDuration(overtimeAfterMinutes)}`
          }
          onPress={() => navigation.navigate('DefaultPayRules')}
        />
        <SelectRow
          glyph={{ icon: 'calendar', color: 'blue', shape: 'square' }}
          label="Week starts on"
          options={WEEK_START_OPTIONS}
          value={settings.weekStartDay}
          onChange={weekStartDay => updateSettings({ weekStartDay })}
        />
        <MileageRatesRow />
        <PerDiemRatesRow />
        {isCurrencyFixed ? (
          <Row
            glyph={CURRENCY_GLYPH}
            title="Currency"
            subtitle="Fixed by your records"
            detail={settings.currency}
          />
        ) : (
          <SelectRow
            glyph={CURRENCY_GLYPH}
            label="Currency"
            options={CURRENCY_OPTIONS}
            value={settings.currency}
            onChange={currency => updateSettings({ currency })}
          />
        )}
      </Card>
    </Section>
  );
}
