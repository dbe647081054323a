import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import HeroCard from '../../components/HeroCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { useServices } from '../../context/useServices';
import { useToday } from '../../context/useToday';
import { findMileageRate } from '../../data/mileage/findMileageRate';
import { formatMiles } from '../../data/mileage/formatMiles';
import { tripDetailsSchema } from '../../data/mileage/tripForm';
import { useGetPermissionStatusQuery } from '../../store/coreApi';
import {
  useListMileageRatesQuery,
  useStartTripMutation,
} from '../../store/mileageApi';
import { useProjectOptions } from '../expenses/useProjectOptions';
import { useAction } from '../shared/useAction';
import RecentTrips from './RecentTrips';

type Props = {
  defaultProjectId: string | null;
  onTypeMiles: (projectId: string | null) => void;
};

export default function TripStartForm({
  defaultProjectId,
  onTypeMiles,
}: Props): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { haptics, permissions } = useServices();
  const { data: status } = useGetPermissionStatusQuery('location');
  const { data: rates } = useListMileageRatesQuery();
  const rate = findMileageRate(rates ?? [], useToday());
  const [startTrip] = useStartTripMutation();
  // The form stays mounted until the recording query updates, so it blocks a second tap.
  const [isStarted, setIsStarted] = useState(false);
  const { run, isRunning } = useAction();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { projectId: defaultProjectId, purpose: '' },
    resolver: zodResolver(tripDetailsSchema),
  });
  const [projectId, purpose] = useWatch({
    control,
    name: ['projectId', 'purpose'],
  });
  const projectOptions = useProjectOptions(projectId);

  const handleStart = handleSubmit(details =>
    run(() => startTrip(details).unwrap(), {
      errorTitle: 'Couldn’t start the trip',
      onSuccess: () => {
        setIsStarted(true);
        haptics.play('impact');
      },
    }),
  );

  const typeAction = {
    label: 'Type the miles in',
    onPress: () => onTypeMiles(projectId),
  };

  if (status === 'denied') {
    return (
      <Screen
        variant="pushed"
        title="Trip"
        footer={<Button variant="secondary" icon="edit-2" {...typeAction} />}
      >
        <EmptyState
          icon="map-pin"
          tone="neutral"
          title="Location is off"
          message="Allow location to measure your trips. You can still type the miles in."
          action={{
            label: 'Open Settings',
            onPress: permissions.openSystemSettings,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      variant="pushed"
      title="Trip"
      footer={
        <>
          <Button
            label="Start recording"
            icon="navigation"
            isLoading={isRunning || isStarted}
            isDisabled={rates?.length === 0}
            onPress={handleStart}
          />
          <Button variant="plain" {...typeAction} />
        </>
      }
    >
      {rates?.length === 0 && (
        <Banner
          tone="warning"
          title="Add your rate per mile first"
          action={{
            label: 'Add rate',
            onPress: () => navigation.navigate('MileageRates'),
          }}
        />
      )}
      {rate && (
        <HeroCard>
          <Text variant="label">Ready when you are</Text>
          <Stack gap="none">
            <Text variant="timer">{formatMiles(formatter, 0)}</Text>
            <Text variant="secondary">
              {formatter.formatRate(rate.ratePerMile)} a mile
            </Text>
          </Stack>
        </HeroCard>
      )}

      <RecentTrips
        purpose={purpose}
        onSelect={recent => {
          setValue('purpose', recent.purpose);
          setValue('projectId', recent.projectId);
        }}
      />
      <Section footnote="Recording goes on with the screen locked or another app open.">
        <Card>
          <SelectField
            control={control}
            name="projectId"
            label="Project"
            options={projectOptions}
          />
          <TextField
            control={control}
            name="purpose"
            label="Purpose"
            placeholder="What the trip is for"
          />
        </Card>
      </Section>
    </Screen>
  );
}
