import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import ColorPicker from '../../components/ColorPicker';
import Divider from '../../components/Divider';
import IconPicker from '../../components/IconPicker';
import Section from '../../components/Section';
import { useProjectFields } from './useProjectFields';

export default function AppearanceFields() {
  const { control, setValues } = useProjectFields();
  const [color, icon] = useWatch({ control, name: ['color', 'icon'] });

  return (
    <Section title="Color and icon">
      <Card isPadded>
        <ColorPicker
          value={color}
          onChange={value => setValues({ color: value })}
        />
        <Divider />
        <IconPicker
          value={icon}
          color={color}
          onChange={value => setValues({ icon: value })}
        />
      </Card>
    </Section>
  );
}
