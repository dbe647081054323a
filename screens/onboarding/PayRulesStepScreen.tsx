import { FormProvider } from 'react-hook-form';
import PayRuleFields from '../pay/PayRuleFields';
import { useDefaultPayRulesForm } from '../settings/useDefaultPayRulesForm';
import OnboardingStep from './OnboardingStep';

export default function PayRulesStepScreen() {
  const { form, save } = useDefaultPayRulesForm();

  return (
    <OnboardingStep
      name="OnboardingPayRules"
      title="Do long days pay more?"
      message="New projects start with these rules, and each project can have its own."
      onContinue={save}
    >
      <FormProvider {...form}>
        <PayRuleFields />
      </FormProvider>
    </OnboardingStep>
  );
}
