import { useMemo } from 'react';
import type { PropsWithChildren } from 'react';
import { FormatterContext } from '../../context/FormatterContext';
import { SettingsContext } from '../../context/SettingsContext';
import { useServices } from '../../context/useServices';
import { createFormatter } from '../../data/format/createFormatter';
import { useGetSettingsQuery } from '../../store/coreApi';
import RecoveryScreen from './RecoveryScreen';

/** Loads the settings once for all screens, with the formatter for their currency. */
export default function SettingsProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const { data: settings, error, refetch } = useGetSettingsQuery();
  const currency = settings?.currency;
  const formatter = useMemo(
    () => (currency ? createFormatter(locale, currency) : null),
    [locale, currency],
  );

  if (!settings) {
    return error ? (
      <RecoveryScreen
        variant="crash"
        detail={error.message ?? ''}
        onRetry={refetch}
      />
    ) : null;
  }
  return (
    <SettingsContext value={settings}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </SettingsContext>
  );
}
