import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useServices } from '../../context/useServices';
import { getErrorText } from '../../data/errors/getErrorText';
import { useLocateDeviceMutation } from '../../store/financesApi';
import type { Coordinates } from '../../models/coordinates';

type Props = { onFound: (coordinates: Coordinates) => void };

export default function CurrentLocationButton({ onFound }: Props) {
  const { permissions } = useServices();
  const [locateDevice, { error, isLoading }] = useLocateDeviceMutation();

  const handlePress = async () => {
    const { data } = await locateDevice();
    if (data) {
      onFound(data);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="crosshair"
        label="Use where I am now"
        isLoading={isLoading}
        onPress={handlePress}
      />
      {error && (
        <Banner
          tone="warning"
          title="Can’t find where you are"
          message={getErrorText(error)}
          action={
            error.code === 'currentLocationDenied'
              ? { label: 'Settings', onPress: permissions.openSystemSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
