import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import Section from '../../components/Section';
import ProjectPerDiemRow from '../perDiem/ProjectPerDiemRow';
import { useProjectFields } from './useProjectFields';

export default function PlaceFields() {
  const { control, setValues } = useProjectFields();
  const perDiem = useWatch({ control, name: 'perDiem' });

  return (
    <Section title="Where you work">
      <Card>
        <ProjectPerDiemRow
          value={perDiem}
          onChange={value => setValues({ perDiem: value })}
        />
      </Card>
    </Section>
  );
}
