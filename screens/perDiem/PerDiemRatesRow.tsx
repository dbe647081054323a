import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSettings } from '../../context/useSettings';
import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function PerDiemRatesRow(): ReactElement | null {
  const navigation = useNavigation();
  const { currency } = useSettings();

  return currency === 'USD' ? (
    <SettingsLinkRow
      title="Per diem rates"
      icon="map-pin"
      color="pink"
      detail="GSA"
      onPress={() => navigation.navigate('PerDiemRates')}
    />
  ) : null;
}
