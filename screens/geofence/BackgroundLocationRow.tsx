import PermissionRow from '../settings/PermissionRow';

type Props = { onGranted?: () => void };

/** Google Play requires this disclosure before the system's permission dialog. */
export default function BackgroundLocationRow({ onGranted }: Props) {
  return (
    <PermissionRow
      permission="backgroundLocation"
      glyph={{ icon: 'map-pin', color: 'green' }}
      title="Location all the time"
      subtitle="Precise location clocks you in on arrival, even when the app is closed."
      onGranted={onGranted}
    />
  );
}
