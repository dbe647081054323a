import { useState } from 'react';
import type { ReactElement } from 'react';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useToday } from '../../context/useToday';
import ProjectPerDiemForm from './ProjectPerDiemForm';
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
      <Sheet
        isOpen={isOpen}
        isFullHeight
        title="Per diem"
        subtitle="Billed once for each day that you mark"
        onClose={() => setIsOpen(false)}
      >
        <ProjectPerDiemForm perDiem={value} onSubmit={handleSubmit} />
      </Sheet>
    </>
  );
}
