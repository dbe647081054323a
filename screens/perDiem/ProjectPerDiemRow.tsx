import { useState } from 'react';
import type { ReactElement } from 'react';
import Row from '../../components/Row';
import { useToday } from '../../context/useToday';
import ProjectPerDiemSheet from './ProjectPerDiemSheet';
import { useDailyRateText } from './useDailyRateText';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';

type Props = {
  value: ProjectPerDiem | null;
  onChange: (value: ProjectPerDiem | null) => void;
};

export default function ProjectPerDiemRow({
  value,
  onChange,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const rateText = useDailyRateText(value, useToday());

  const handleSubmit = (perDiem: ProjectPerDiem | null) => {
    setIsOpen(false);
    onChange(perDiem);
  };

  return (
    <>
      <Row
        title="Per diem"
        subtitle={rateText}
        detail={value ? undefined : 'None'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProjectPerDiemSheet
          perDiem={value}
          onSubmit={handleSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
