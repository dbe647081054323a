import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Modal } from 'react-native';
import { z } from 'zod';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/useServices';
import { useTheme } from '../../context/useTheme';
import {
  fitRegion,
  formatCoordinates,
  parseCoordinates,
} from '../../data/map/coordinates';
import { useDiscardConfirmation } from '../shared/useDiscardConfirmation';
import CurrentLocationButton from './CurrentLocationButton';
import MapFrame from './MapFrame';
import type { Coordinates } from '../../models/coordinates';

const formSchema = z.object({
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .refine(Boolean, 'Enter latitude and longitude, like 34.05, -118.24.'),
});

type Props = {
  location: Coordinates | null;
  onSubmit: (location: Coordinates | null) => void;
  onCancel: () => void;
};

export default function LocationPicker({
  location,
  onSubmit,
  onCancel,
}: Props) {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { coordinates: location ? formatCoordinates(location) : '' },
  });
  const confirmAndCancel = useDiscardConfirmation(formState.isDirty, onCancel);
  const pin = parseCoordinates(useWatch({ control, name: 'coordinates' }));
  const pins = pin
    ? [{ ...pin, id: 'pin', title: 'Project', color: colors.project.blue }]
    : [];
  // A tap on the map moves only the pin, so the map keeps the user's zoom.
  const [region, setRegion] = useState(() =>
    fitRegion(location ? [location] : []),
  );

  const movePin = (coordinates: Coordinates) =>
    setValue('coordinates', formatCoordinates(coordinates), {
      shouldDirty: true,
      shouldValidate: true,
    });

  // Not a Sheet, whose drag gesture would compete with panning the map.
  return (
    <Modal
      visible
      animationType="slide"
      presentationStyle="pageSheet"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={confirmAndCancel}
    >
      <Screen
        variant="modal"
        title="Location"
        onBack={confirmAndCancel}
        footer={
          <Button
            label="Use this location"
            onPress={handleSubmit(({ coordinates }) => onSubmit(coordinates))}
          />
        }
      >
        <MapFrame region={region} pins={pins} onMapPress={movePin} />
        <CurrentLocationButton
          onFound={coordinates => {
            movePin(coordinates);
            setRegion(fitRegion([coordinates]));
          }}
        />
        <Section
          footnote={`${MapView ? 'Tap the map to drop a pin, or paste' : 'Paste'} coordinates from a maps app.`}
        >
          <Card>
            <TextField
              control={control}
              name="coordinates"
              label="Coordinates"
              kind="code"
              placeholder="34.05, -118.24"
              onSubmitEditing={() => pin && setRegion(fitRegion([pin]))}
            />
            {location && (
              <ActionRow
                label="Remove location"
                icon="trash-2"
                isDestructive
                onPress={() => onSubmit(null)}
              />
            )}
          </Card>
        </Section>
      </Screen>
    </Modal>
  );
}
