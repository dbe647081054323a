import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclosure from '../../components/Disclosure';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';

const TEXTS = {
  migration: {
    title: 'Couldn’t open your records',
    message:
      'Nothing was erased. Free up some storage and try again, or install the latest update. Don’t delete the app: that would remove your records from this device.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Nothing was erased, and a running timer keeps counting. Try again, or close and reopen the app.',
  },
};

type Props = {
  variant: keyof typeof TEXTS;
  detail: string;
  onRetry: () => void;
};

export default function RecoveryScreen({ variant, detail, onRetry }: Props) {
  return (
    <Screen
      variant="plain"
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState icon="life-buoy" tone="warning" {...TEXTS[variant]} />
      <Disclosure label="Technical details">
        <Card isPadded>
          <Text variant="secondary" color="muted" selectable>
            {detail}
          </Text>
        </Card>
      </Disclosure>
    </Screen>
  );
}
