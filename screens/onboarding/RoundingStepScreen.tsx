import { useSettings } from '../../context/useSettings';
import { ROUNDING_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import OnboardingStep from './OnboardingStep';
import OptionCard from './OptionCard';

export default function RoundingStepScreen() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <OnboardingStep
      name="OnboardingRounding"
      title="Do you round your time?"
      message="Each shift is rounded to the nearest step before breaks come off."
    >
      <OptionCard
        options={ROUNDING_OPTIONS}
        value={settings.roundingMinutes}
        onChange={roundingMinutes => updateSettings({ roundingMinutes })}
      />
    </OnboardingStep>
  );
}
