import type { ReactNode } from 'react';
import Stack from './Stack';
import Text from './Text';

type Props = {
  title: string;
  subtitle?: string;
  isSubtitleTruncated?: boolean;
  isMuted?: boolean;
  children?: ReactNode;
};

export default function RowLabel({
  title,
  subtitle,
  isSubtitleTruncated = false,
  isMuted = false,
  children,
}: Props) {
  return (
    <Stack gap="none" isFlexible>
      <Text variant="rowTitle" color={isMuted ? 'muted' : 'text'}>
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="secondary"
          color="muted"
          numberOfLines={isSubtitleTruncated ? 1 : undefined}
        >
          {subtitle}
        </Text>
      )}
      {children}
    </Stack>
  );
}
