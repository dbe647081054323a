import { useState } from 'react';
import ActionRow from '../../components/ActionRow';
import OptionSheet from '../../components/OptionSheet';
import { useServices } from '../../context/useServices';
import { useSettings } from '../../context/useSettings';
import { CURRENCY_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import OnboardingStep from './OnboardingStep';
import OptionCard from './OptionCard';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

export default function CurrencyStepScreen() {
  const { locale } = useServices();
  const { currency } = useSettings();
  const updateSettings = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownCodes = [...COMMON_CURRENCIES, locale.currencyCode, currency];
  const handleChange = (code: string) => updateSettings({ currency: code });

  return (
    <OnboardingStep
      name="OnboardingCurrency"
      title="What are you paid in?"
      message="Every rate and invoice uses this currency. It’s fixed once you add a project."
    >
      <OptionCard
        options={CURRENCY_OPTIONS.filter(({ value }) =>
          shownCodes.includes(value),
        )}
        value={currency}
        onChange={handleChange}
      >
        <ActionRow
          label="Another currency"
          icon="search"
          onPress={() => setIsSheetOpen(true)}
        />
      </OptionCard>
      <OptionSheet
        isOpen={isSheetOpen}
        title="Currency"
        isSearchable
        options={CURRENCY_OPTIONS}
        value={currency}
        onSelect={handleChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </OnboardingStep>
  );
}
