import Button from '../../components/Button';
import { useShareTimeCardMutation } from '../../store/timeCardApi';
import { useAction } from '../shared/useAction';
import type { PayRoutes } from '../../models/routes/payRoutes';

type Props = { request: PayRoutes['TimeCardPreview'] };

export default function ShareTimeCardButton({ request }: Props) {
  const [shareTimeCard] = useShareTimeCardMutation();
  const { run, isRunning } = useAction();

  return (
    <Button
      label="Share PDF"
      icon="share"
      isLoading={isRunning}
      onPress={() =>
        run(() => shareTimeCard(request).unwrap(), {
          errorTitle: 'Couldn’t share the time card',
        })
      }
    />
  );
}
