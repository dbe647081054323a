import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';

type Props = { fraction: number };

export default function RebuildScreen({ fraction }: Props) {
  return (
    <Screen
      variant="plain"
      footer={<ProgressBar fraction={fraction} accessibilityLabel="Progress" />}
    >
      <EmptyState
        icon="refresh-cw"
        title="Updating your records"
        message="This happens once after an app update. A running timer keeps counting."
      />
    </Screen>
  );
}
