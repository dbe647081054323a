import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

type Props = {
  title: string;
  /** Completes "Previous …" and "Next …" for screen readers. */
  unitName: string;
  hasNext?: boolean;
  onChange: (direction: 1 | -1) => void;
};

/** A title between previous and next buttons. */
export default function Pager({
  title,
  unitName,
  hasNext = true,
  onChange,
}: Props) {
  return (
    <Stack direction="row" justify="space-between" gap="xs">
      <IconButton
        icon="chevron-left"
        variant="plain"
        accessibilityLabel={`Previous ${unitName}`}
        onPress={() => onChange(-1)}
      />
      <Text role="heading" variant="label" align="center" aria-live="polite">
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="plain"
        accessibilityLabel={`Next ${unitName}`}
        isDisabled={!hasNext}
        onPress={() => onChange(1)}
      />
    </Stack>
  );
}
