import Pager from '../../components/Pager';
import { useToday } from '../../context/useToday';
import { getYear } from '../../utils/calendarDate';

type Props = { taxYear: number; onChange: (taxYear: number) => void };

export default function TaxYearPager({ taxYear, onChange }: Props) {
  const currentYear = getYear(useToday());

  return (
    <Pager
      title={`Tax year ${taxYear}`}
      unitName="year"
      hasNext={taxYear < currentYear}
      onChange={direction => onChange(taxYear + direction)}
    />
  );
}
