import { PROJECT_COLORS } from '../models/records/project';
import Glyph from './Glyph';
import Stack from './Stack';
import Swatch from './Swatch';
import type { ProjectColor } from '../models/records/project';

type Props = { value: ProjectColor; onChange: (color: ProjectColor) => void };

export default function ColorPicker({ value, onChange }: Props) {
  return (
    <Stack direction="row" gap="none" isWrapping>
      {PROJECT_COLORS.map(color => (
        <Swatch
          key={color}
          accessibilityLabel={`${color} color`}
          isSelected={color === value}
          onPress={() => onChange(color)}
        >
          <Glyph color={color} icon={color === value ? 'check' : undefined} />
        </Swatch>
      ))}
    </Stack>
  );
}
