import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import Button from '../../components/Button';
import StepScreen from '../../components/StepScreen';
import { useSettings } from '../../context/useSettings';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';

const STEPS = [
  'OnboardingCurrency',
  'OnboardingRounding',
  'OnboardingPayRules',
  'OnboardingFilingStatus',
  'OnboardingPermissions',
] as const;

type Props = PropsWithChildren<{
  name: (typeof STEPS)[number];
  title: string;
  message: string;
  /** Saves the step's form, then calls `openNextStep`. */
  onContinue?: (openNextStep: () => void) => void;
}>;

export default function OnboardingStep({
  name,
  onContinue = openNextStep => openNextStep(),
  ...screenProps
}: Props) {
  const navigation = useNavigation();
  const { currency } = useSettings();
  const updateSettings = useSettingsUpdate();
  // Filing status matters only to the US tax estimate.
  const steps = STEPS.filter(
    step => step !== 'OnboardingFilingStatus' || currency === 'USD',
  );
  const index = steps.indexOf(name);
  const nextStep = steps[index + 1];

  const openNextStep = () => {
    if (nextStep) {
      navigation.navigate(nextStep);
    } else {
      updateSettings({ isOnboarded: true }, () =>
        navigation.navigate('Home', undefined, { pop: true }),
      );
    }
  };

  return (
    <StepScreen
      step={{ number: index + 1, count: steps.length }}
      footer={
        <Button
          label={nextStep ? 'Continue' : 'Start tracking'}
          onPress={() => onContinue(openNextStep)}
        />
      }
      {...screenProps}
    />
  );
}
