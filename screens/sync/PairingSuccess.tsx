import Button from '../../components/Button';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';

type Props = { onDone: () => void };

export default function PairingSuccess({ onDone }: Props) {
  return (
    <Screen variant="plain" footer={<Button label="Done" onPress={onDone} />}>
      <CompletionState
        title="Your devices are paired"
        message="What you change on one now appears on the other."
      />
    </Screen>
  );
}
