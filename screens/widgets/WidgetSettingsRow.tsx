import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';

export default function WidgetSettingsRow() {
  const navigation = useNavigation();

  return (
    <Row
      glyph={{ icon: 'grid', color: 'blue', shape: 'square' }}
      title="Automation"
      subtitle="Widgets, shortcuts, clock-in on arrival"
      hasChevron
      onPress={() => navigation.navigate('WidgetSettings')}
    />
  );
}
