import PermissionRow from '../settings/PermissionRow';

/** Google Play requires this disclosure before the system's permission dialog. */
export default function BackgroundLocationRow() {
  return (
    <PermissionRow
      permission="backgroundLocation"
      glyph={{ icon: 'map-pin', color: 'green' }}
      title="Location all the time"
      subtitle="Used to clock you in on arrival, even when the app is closed."
    />
  );
}
