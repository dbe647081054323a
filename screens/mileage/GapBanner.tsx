import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import { useFormatter } from '../../context/useFormatter';
import { formatMiles } from '../../data/mileage/formatMiles';

/** A shorter gap is too small to change the distance. */
const MINIMUM_GAP_TENTHS = 5;

type Props = { gapMilesTenths: number };

export default function GapBanner({
  gapMilesTenths,
}: Props): ReactElement | null {
  const formatter = useFormatter();

  return gapMilesTenths >= MINIMUM_GAP_TENTHS ? (
    <Banner
      tone="info"
      title={`GPS was lost for ${formatMiles(formatter, gapMilesTenths)}`}
      message="That part counts as a straight line, so the road may have been longer."
    />
  ) : null;
}
