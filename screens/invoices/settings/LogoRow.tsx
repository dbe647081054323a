import { skipToken } from '@reduxjs/toolkit/query/react';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useSettings } from '../../../context/useSettings';
import {
  useGetMediaDataUriQuery,
  useSaveSettingsMutation,
} from '../../../store/coreApi';
import { useChooseLogoMutation } from '../../../store/invoicesApi';
import { useAction } from '../../shared/useAction';
import LogoImage from './LogoImage';

export default function LogoRow() {
  const { logoMediaId } = useSettings();
  const { currentData: uri } = useGetMediaDataUriQuery(
    logoMediaId ?? skipToken,
  );
  const [chooseLogo] = useChooseLogoMutation();
  const [saveSettings] = useSaveSettingsMutation();
  const { run, isRunning } = useAction();

  const handleRemove = (): Promise<boolean> =>
    run(() => saveSettings({ logoMediaId: null }).unwrap(), {
      successMessage: 'Logo removed',
      undo: () => saveSettings({ logoMediaId }).unwrap(),
    });

  return (
    <Row
      title={logoMediaId ? 'Change logo' : 'Add a logo'}
      subtitle="From your photo library"
      glyph={
        uri ? undefined : { icon: 'image', color: 'blue', shape: 'largeSquare' }
      }
      leading={!!uri && <LogoImage uri={uri} />}
      hasChevron={!logoMediaId}
      isDisabled={isRunning}
      trailing={
        !!logoMediaId && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Remove logo"
            tone="danger"
            onPress={handleRemove}
          />
        )
      }
      onPress={() =>
        run(() => chooseLogo().unwrap(), {
          errorTitle: 'Couldn’t use that image',
        })
      }
    />
  );
}
