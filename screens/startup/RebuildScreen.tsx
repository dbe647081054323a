import ProgressStep from '../transfer/ProgressStep';

type Props = { fraction: number };

export default function RebuildScreen({ fraction }: Props) {
  return (
    <ProgressStep
      title="Updating your records"
      message="This happens once after an app update. A running timer keeps counting."
      percent={Math.floor(fraction * 100)}
    />
  );
}
