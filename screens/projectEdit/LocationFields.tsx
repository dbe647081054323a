import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import Section from '../../components/Section';
import GeofenceFields from '../geofence/GeofenceFields';
import ProjectLocationRow from '../map/ProjectLocationRow';
import ProjectPerDiemRow from '../perDiem/ProjectPerDiemRow';
import { useProjectFields } from './useProjectFields';

export default function LocationFields() {
  const { control, setValues } = useProjectFields();
  const [perDiem, location, geofence] = useWatch({
    control,
    name: ['perDiem', 'location', 'geofence'],
  });

  return (
    <Section title="Where you work">
      <Card>
        <ProjectPerDiemRow
          value={perDiem}
          onChange={value => setValues({ perDiem: value })}
        />
        <ProjectLocationRow
          value={location}
          onChange={value => setValues({ location: value })}
        />
        <GeofenceFields
          location={location}
          value={geofence}
          onChange={value => setValues({ geofence: value })}
        />
      </Card>
    </Section>
  );
}
