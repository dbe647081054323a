import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useGetRecordingQuery } from '../../store/mileageApi';
import { size } from '../../styles/metrics';
import RecordingTripBanner from '../mileage/RecordingTripBanner';
import TripList from '../mileage/TripList';
import ExpenseList from './ExpenseList';
import type { Action } from '../../components/types';

const LIST_OPTIONS = [
  { value: 'receipts', label: 'Receipts' },
  { value: 'trips', label: 'Trips' },
] as const;

const BUTTON_WEIGHTS = [3, 2];

export default function ReceiptsScreen(): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < size.narrowWindow;
  const [list, setList] = useState<'receipts' | 'trips'>('receipts');
  const [searchText, setSearchText] = useState('');
  // The distance changes every few seconds, which must not render the list.
  const { isRecording } = useGetRecordingQuery(undefined, {
    selectFromResult: ({ data }) => ({ isRecording: Boolean(data?.trip) }),
  });
  const isReceiptList = list === 'receipts';
  const List = isReceiptList ? ExpenseList : TripList;

  const scanAction: Action = {
    label: 'Scan receipt',
    icon: 'camera',
    onPress: () => navigation.navigate('ReceiptScan'),
  };
  const tripAction: Action = {
    label: isRecording ? 'Show trip' : 'Start trip',
    icon: 'navigation',
    onPress: () => navigation.navigate('TripRecording'),
  };

  return (
    <Screen
      variant="tab"
      body="list"
      title={isNarrow ? 'Receipts' : 'Receipts & Mileage'}
      search={{
        label: `Search ${list}`,
        value: searchText,
        onChangeText: setSearchText,
      }}
      footer={
        <Columns weights={BUTTON_WEIGHTS}>
          <Button {...(isReceiptList ? scanAction : tripAction)} />
          <Button
            variant="secondary"
            label="Type it in"
            icon={isNarrow ? undefined : 'edit-2'}
            onPress={() =>
              navigation.navigate(
                isReceiptList ? 'ExpenseEdit' : 'TripEdit',
                {},
              )
            }
          />
        </Columns>
      }
    >
      <List
        searchText={searchText}
        header={
          <>
            {isRecording && <RecordingTripBanner />}
            <SegmentedControl
              accessibilityLabel="Show"
              options={LIST_OPTIONS}
              value={list}
              onChange={setList}
            />
          </>
        }
      />
    </Screen>
  );
}
