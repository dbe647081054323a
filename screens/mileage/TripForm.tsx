import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateRow from '../../components/DateRow';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import {
  createTripFormSchema,
  toTripFormValues,
} from '../../data/mileage/tripForm';
import {
  useDeleteTripMutation,
  useSaveTripMutation,
} from '../../store/mileageApi';
import BillingFields from '../expenses/BillingFields';
import DeleteRecordCard from '../shared/DeleteRecordCard';
import { useAction } from '../shared/useAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useRecordId } from '../shared/useRecordId';
import { useStoredValues } from '../shared/useStoredValues';
import { describeRate } from './describeRate';
import GapBanner from './GapBanner';
import MileageSummary from './MileageSummary';
import RecentTrips from './RecentTrips';
import RouteDrawing from './RouteDrawing';
import type { RecentTrip } from '../../models/costList';
import type { MileageRate } from '../../models/records/mileageRate';
import type { TripDraft } from '../../models/records/trip';
import type { CalendarDate } from '../../models/time';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

type Props = { trip: TripDraft; rates: MileageRate[] };

export default function TripForm({ trip, rates }: Props): ReactElement {
  const { id, route, gapMilesTenths } = trip;
  const formatter = useFormatter();
  const schema = createTripFormSchema(formatter);
  const defaultValues = toTripFormValues(formatter, trip);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  useStoredValues(form, id ? defaultValues : null);
  const { control, handleSubmit, setValue, formState } = form;
  const values = useWatch({ control });
  const { date = trip.date, ratePerMile = '', purpose = '' } = values;
  const [saveTrip] = useSaveTripMutation();
  const [deleteTrip] = useDeleteTripMutation();
  const { run, isRunning } = useAction();
  const recordId = useRecordId(trip.id);
  const { leave } = useDiscardGuard(formState.isDirty);
  // A recorded trip is saved when it ends, before this form opens.
  const isSaved = id !== undefined && !formState.isDirty;

  const getTableRateText = (tripDate: CalendarDate) => {
    const rate = findMileageRate(rates, tripDate);
    return rate ? formatter.formatRateInput(rate.ratePerMile) : '';
  };

  // A rate from the table follows the date, and a typed one stays.
  const handleDateChange = (newDate: CalendarDate) => {
    if (ratePerMile === getTableRateText(date)) {
      setValue('ratePerMile', getTableRateText(newDate), { shouldDirty: true });
    }
    setValue('date', newDate, { shouldDirty: true });
  };

  const handleRepeat = (recent: RecentTrip) => {
    setValue('miles', formatter.formatInput(recent.milesTenths, 1), AS_EDIT);
    setValue('isRoundTrip', false, AS_EDIT);
    setValue('purpose', recent.purpose, AS_EDIT);
    setValue('projectId', recent.projectId, AS_EDIT);
    setValue(
      'isReimbursable',
      recent.isReimbursable || recent.projectId === null,
      AS_EDIT,
    );
  };

  const handleSave = handleSubmit(fields =>
    run(() => saveTrip({ ...trip, ...fields, id: recordId }).unwrap(), {
      successMessage: 'Trip saved',
      errorTitle: 'Couldn’t save this trip',
      onSuccess: () => leave(),
    }),
  );

  return (
    <Screen
      variant="modal"
      title={id ? 'Trip' : 'New trip'}
      cancelLabel={isSaved ? 'Close' : undefined}
      footer={
        isSaved && trip.mileage.milesTenths > 0 ? (
          <Button label="Done" onPress={() => leave()} />
        ) : (
          <Button
            label="Save trip"
            isLoading={isRunning}
            onPress={handleSave}
          />
        )
      }
    >
      <MileageSummary mileage={schema.safeParse(values).data?.mileage} />
      {route && route.length > 1 && <RouteDrawing route={route} />}
      <GapBanner gapMilesTenths={gapMilesTenths} />
      {!id && <RecentTrips purpose={purpose} onSelect={handleRepeat} />}
      <Card>
        <NumberField
          control={control}
          name="miles"
          label="Distance"
          description={route ? 'From GPS. You can correct it.' : undefined}
          suffix="mi"
          autoFocus={trip.mileage.milesTenths === 0}
        />
        {!id && (
          <SwitchField
            control={control}
            name="isRoundTrip"
            label="Round trip"
            description="Doubles the distance"
          />
        )}
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="What the trip is for"
        />
        <DateRow label="Date" value={date} onChange={handleDateChange} />
        <NumberField
          control={control}
          name="ratePerMile"
          label="Rate per mile"
          description={describeRate(
            formatter,
            findMileageRate(rates, date),
            date,
            ratePerMile,
          )}
          prefix={formatter.currencySymbol}
        />
      </Card>
      <BillingFields control={control} />
      {!!id && (
        <DeleteRecordCard
          name="trip"
          recordKey={{ collection: 'trips', id }}
          deleteRecord={deleteTrip}
          onDeleted={() => leave()}
        />
      )}
    </Screen>
  );
}
