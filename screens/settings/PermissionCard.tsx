import Card from '../../components/Card';
import PermissionRow from './PermissionRow';

export default function PermissionCard() {
  return (
    <Card>
      <PermissionRow
        permission="notifications"
        glyph={{ icon: 'bell', color: 'orange' }}
        title="Notifications"
        subtitle="Know when overtime starts or an invoice is late."
      />
      <PermissionRow
        permission="camera"
        glyph={{ icon: 'camera', color: 'purple' }}
        title="Camera"
        subtitle="Scan receipts instead of typing them."
      />
      <PermissionRow
        permission="location"
        glyph={{ icon: 'navigation', color: 'green' }}
        title="Location"
        subtitle="Measure your mileage as you drive."
      />
    </Card>
  );
}
