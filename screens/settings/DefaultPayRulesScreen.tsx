import { FormProvider } from 'react-hook-form';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import PayRuleFields from '../pay/PayRuleFields';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useDefaultPayRulesForm } from './useDefaultPayRulesForm';

export default function DefaultPayRulesScreen() {
  const { form, save } = useDefaultPayRulesForm();
  const { leave } = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      variant="modal"
      title="Overtime defaults"
      footer={
        <Button label="Save defaults" onPress={() => save(() => leave())} />
      }
    >
      <Section footnote="New projects start with these. Your existing projects keep their own terms.">
        <FormProvider {...form}>
          <PayRuleFields />
        </FormProvider>
      </Section>
    </Screen>
  );
}
