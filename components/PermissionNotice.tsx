import Button from './Button';
import Card from './Card';
import Glyph from './Glyph';
import RowLabel from './RowLabel';
import Stack from './Stack';
import { useIsLargeText } from './useIsLargeText';
import type { IconName } from './Icon';
import type { Action } from './types';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** Requests the permission, or opens the system settings once it is denied. */
  action: Action;
  /** The way to continue without the permission. */
  secondaryAction?: Action;
};

export default function PermissionNotice({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: Props) {
  const isLargeText = useIsLargeText();

  return (
    <Card isPadded>
      <Stack direction="row" align="flex-start">
        {!isLargeText && <Glyph icon={icon} color="gray" />}
        <RowLabel title={title} subtitle={message} />
      </Stack>
      <Button variant="secondary" isCompact {...action} />
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
    </Card>
  );
}
