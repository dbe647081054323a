import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { useListMileageRatesQuery } from '../../store/mileageApi';
import type { ReactElement } from 'react';

export default function MileageRatesRow(): ReactElement {
  const navigation = useNavigation();
  const { formatRate } = useFormatter();
  const { data: rates } = useListMileageRatesQuery();
  const rate = findMileageRate(rates ?? [], useToday());

  return (
    <Row
      title="Mileage rates"
      glyph={{ icon: 'navigation', color: 'green', shape: 'square' }}
      detail={rate ? `${formatRate(rate.ratePerMile)} / mi` : rates && 'None'}
      hasChevron
      onPress={() => navigation.navigate('MileageRates')}
    />
  );
}
