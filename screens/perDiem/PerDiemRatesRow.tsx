import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useSettings } from '../../context/useSettings';
import type { ReactElement } from 'react';

export default function PerDiemRatesRow(): ReactElement | null {
  const navigation = useNavigation();
  const { currency } = useSettings();

  return currency === 'USD' ? (
    <Row
      title="Per diem rates"
      glyph={{ icon: 'map-pin', color: 'orange', shape: 'square' }}
      detail="GSA"
      hasChevron
      onPress={() => navigation.navigate('PerDiemRates')}
    />
  ) : null;
}
