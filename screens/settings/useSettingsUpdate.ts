import { useSaveSettingsMutation } from '../../store/coreApi';
import { useAction } from '../shared/useAction';
import type { Settings } from '../../models/records/settings';

/** Returns a function that saves settings and shows a failure to the user. */
export function useSettingsUpdate(): (
  fields: Partial<Settings>,
  onSuccess?: () => void,
) => Promise<boolean> {
  const [saveSettings] = useSaveSettingsMutation();
  const { run } = useAction();
  return (fields, onSuccess) =>
    run(() => saveSettings(fields).unwrap(), { onSuccess });
}
