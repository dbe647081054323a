import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { useListMileageRatesQuery } from '../../store/mileageApi';
import SettingsLinkRow from '../settings/SettingsLinkRow';

export default function MileageRatesRow(): ReactElement {
  const navigation = useNavigation();
  const { formatRate } = useFormatter();
  const { data: rates } = useListMileageRatesQuery();
  const rate = findMileageRate(rates ?? [], useToday());

  return (
    <SettingsLinkRow
      title="Mileage rates"
      icon="navigation"
      color="green"
      detail={rate ? `${formatRate(rate.ratePerMile)} / mi` : rates && 'None'}
      onPress={() => navigation.navigate('MileageRates')}
    />
  );
}
