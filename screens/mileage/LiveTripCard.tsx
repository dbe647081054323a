import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement, ReactNode } from 'react';
import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useClockTick } from '../../context/useClockTick';
import { useFormatter } from '../../context/useFormatter';
import { useTheme } from '../../context/useTheme';
import { formatDuration } from '../../data/format/text';
import { formatMiles } from '../../data/mileage/formatMiles';
import { useGetPermissionStatusQuery } from '../../store/coreApi';
import { useFindProjectQuery } from '../../store/projectsApi';
import { iconSize } from '../../styles/metrics';
import { MS_PER_MINUTE } from '../../utils/duration';
import { useHasSignal } from './useHasSignal';
import type { TagProps } from '../../components/Tag';
import type { LiveTrip } from '../../models/recordingTrip';

function getStatusTag(hasSignal: boolean, isLocationOff: boolean): TagProps {
  if (isLocationOff) {
    return { label: 'Location off', tone: 'danger' };
  }
  return hasSignal
    ? { label: 'Recording' }
    : { label: 'Finding GPS', tone: 'warning' };
}

type Props = {
  trip: LiveTrip;
  isLarge?: boolean;
  /** A button beside the distance. */
  children?: ReactNode;
};

export default function LiveTripCard({
  trip,
  isLarge = false,
  children,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { currentData: project } = useFindProjectQuery(
    trip.projectId ?? skipToken,
  );
  const { data: status = 'granted' } = useGetPermissionStatusQuery('location');
  const hasSignal = useHasSignal(trip);
  const nowMs = useClockTick(MS_PER_MINUTE, trip.startMs);
  const elapsedMinutes = (nowMs - trip.startMs) / MS_PER_MINUTE;
  const elapsedText =
    elapsedMinutes > 0 ? formatDuration(elapsedMinutes) : 'just started';
  const isLargeText = useIsLargeText();
  const statusTag = <Tag {...getStatusTag(hasSignal, status !== 'granted')} />;

  return (
    <HeroCard>
      <Stack direction="row" gap="sm">
        <Icon
          name="navigation"
          size={iconSize.small}
          color={colors.onPrimary}
        />
        <Stack isFlexible>
          <Text variant="label" numberOfLines={2}>
            {project ? `Trip to ${project.name}` : trip.purpose || 'Trip'}
          </Text>
        </Stack>
        {!isLargeText && statusTag}
      </Stack>
      {isLargeText && statusTag}
      <Stack direction="row" justify="space-between" isWrapping>
        <Stack gap="none">
          <Text variant={isLarge ? 'timer' : 'amount'} isFitted>
            {formatMiles(formatter, trip.mileage.milesTenths)}
          </Text>
          <Text variant="secondary">
            {formatter.formatAmount(trip.mileage.amount)} so far · {elapsedText}
          </Text>
        </Stack>
        {children}
      </Stack>
    </HeroCard>
  );
}
