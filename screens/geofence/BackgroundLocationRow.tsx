import PermissionRow from '../settings/PermissionRow';

/** Google Play requires this disclosure before the system's permission dialog. */
export default function BackgroundLocationRow() {
  return (
    <PermissionRow
      permission="backgroundLocation"
      glyph={{ icon: 'map-pin', color: 'green' }}
      title="Location all the time"
      subtitle="To clock you in when you arrive, Straight Time checks your location even while it’s closed. Your movements aren’t recorded or sent."
    />
  );
}
