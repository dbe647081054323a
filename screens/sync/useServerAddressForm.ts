import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useServices } from '../../context/useServices';
import { getErrorText } from '../../data/errors/getErrorText';
import { createServerAddressSchema } from '../../data/sync/serverAddress';
import { useGetDeviceSettingsQuery } from '../../store/coreApi';
import { useDiscardGuard } from '../shared/useDiscardGuard';

/** A failure of `save` is shown at the field. On success the screen closes. */
export function useServerAddressForm(
  save: (address: string) => Promise<unknown>,
) {
  const { isDevelopmentBuild } = useServices();
  const { data: deviceSettings } = useGetDeviceSettingsQuery();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createServerAddressSchema(isDevelopmentBuild)),
    values: { address: deviceSettings?.serverAddress ?? '' },
  });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(({ address }) =>
    save(address).then(
      () => leave(),
      (error: unknown) => setError('address', { message: getErrorText(error) }),
    ),
  );

  return {
    isSubmitting: formState.isSubmitting,
    submit: () => submit(),
    fieldProps: {
      control,
      name: 'address',
      label: 'Server address',
      kind: 'url',
      placeholder: 'sync.example.com',
      autoFocus: true,
      isDisabled: formState.isSubmitting,
      onSubmitEditing: () => submit(),
    } as const,
  };
}
