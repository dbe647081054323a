import { useSettings } from '../../context/useSettings';
import { FILING_STATUS_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import OnboardingStep from './OnboardingStep';
import OptionCard from './OptionCard';

export default function FilingStatusStepScreen() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <OnboardingStep
      name="OnboardingFilingStatus"
      title="How do you file your taxes?"
      message="This is only used to estimate what to set aside each quarter."
    >
      <OptionCard
        options={FILING_STATUS_OPTIONS}
        value={settings.filingStatus}
        onChange={filingStatus => updateSettings({ filingStatus })}
      />
    </OnboardingStep>
  );
}
