import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../context/useFormatter';
import { useSettings } from '../../context/useSettings';
import {
  createPayRuleSchema,
  toPayRuleValues,
} from '../../data/pay/forms/payRuleForm';
import { useSettingsUpdate } from './useSettingsUpdate';

export function useDefaultPayRulesForm() {
  const formatter = useFormatter();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const form = useForm({
    resolver: zodResolver(createPayRuleSchema(formatter)),
    defaultValues: toPayRuleValues(settings.defaultPayRules, formatter),
  });

  const save = (onSuccess: () => void) =>
    form.handleSubmit(defaultPayRules =>
      updateSettings({ defaultPayRules }, onSuccess),
    )();

  return { form, save };
}
