import { useState } from 'react';
import Row from '../../components/Row';
import { formatCoordinates } from '../../data/map/coordinates';
import LocationPicker from './LocationPicker';
import type { Coordinates } from '../../models/coordinates';

type Props = {
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
};

export default function ProjectLocationRow({ value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Row
        title="Location"
        subtitle={value ? formatCoordinates(value) : undefined}
        detail={value ? undefined : 'None'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationPicker
          location={value}
          onSubmit={location => {
            handleClose();
            onChange(location);
          }}
          onCancel={handleClose}
        />
      )}
    </>
  );
}
