import { useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useSettings } from '../../context/useSettings';
import { useToday } from '../../context/useToday';
import { createPeriod } from '../../data/finances/periods';
import type { Period } from '../../models/finances';
import type { TabRoutes } from '../../models/routes/routes';

type TabProps = BottomTabScreenProps<TabRoutes, 'Finances'>;

/** The period in the tab's route parameters. The current one moves on with the date. */
export function useSelectedPeriod(): [Period, (period: Period) => void] {
  const navigation = useNavigation<TabProps['navigation']>();
  const { kind = 'month', range } = useRoute<TabProps['route']>().params ?? {};
  const today = useToday();
  const { weekStartDay } = useSettings();

  const selectPeriod = ({ kind: selectedKind, from, to }: Period) => {
    const current = createPeriod(selectedKind, today, weekStartDay);
    const isCurrent = from === current.from && to === current.to;
    navigation.setParams({
      kind: selectedKind,
      range: isCurrent ? undefined : { from, to },
    });
  };

  return [
    { ...createPeriod(kind, today, weekStartDay), ...range },
    selectPeriod,
  ];
}
