import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { useGetDeviceSettingsQuery } from '../../store/coreApi';
import { usePermissionStatus } from '../settings/usePermissionStatus';
import BackgroundLocationRow from './BackgroundLocationRow';
import type { Project } from '../../models/records/project';

const RADIUS_METERS = { minimum: 100, maximum: 1000, step: 50 };
const DEFAULT_GEOFENCE = { radiusMeters: 200, isAutoClockOutEnabled: false };

type Props = {
  location: Project['location'];
  value: Project['geofence'];
  onChange: (value: Project['geofence']) => void;
};

/** Rows for a `Card`. */
export default function GeofenceFields({ location, value, onChange }: Props) {
  const { formatNumber } = useFormatter();
  const status = usePermissionStatus('backgroundLocation');
  const { data: deviceSettings } = useGetDeviceSettingsQuery();
  const geofence = location && value;
  const isGranted = status === 'granted';

  const getDescription = () => {
    if (!location) {
      return 'Set the location first.';
    }
    if (!isGranted) {
      return 'Needs your precise location all the time.';
    }
    return deviceSettings?.isGeofencingEnabled === false
      ? 'Off on this device. Turn it on in Settings, under Automation.'
      : 'Works even when the app is closed.';
  };

  return (
    <>
      <SwitchRow
        label="Clock in when I arrive"
        description={getDescription()}
        value={geofence !== null}
        // A geofence from another device can be turned off without the permission.
        isDisabled={!geofence && !(location && isGranted)}
        onChange={isOn => onChange(isOn ? DEFAULT_GEOFENCE : null)}
      />
      {location && status && !isGranted && (
        <BackgroundLocationRow
          onGranted={() => onChange(value ?? DEFAULT_GEOFENCE)}
        />
      )}
      {geofence && (
        <>
          <Stepper
            label="Radius"
            value={geofence.radiusMeters}
            valueText={`${formatNumber(geofence.radiusMeters)} m`}
            {...RADIUS_METERS}
            onChange={radiusMeters => onChange({ ...geofence, radiusMeters })}
          />
          <SwitchRow
            label="Clock out when I leave"
            description="Leaving for lunch or an errand clocks you out too."
            value={geofence.isAutoClockOutEnabled}
            onChange={isAutoClockOutEnabled =>
              onChange({ ...geofence, isAutoClockOutEnabled })
            }
          />
        </>
      )}
    </>
  );
}
