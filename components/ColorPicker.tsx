import { PROJECT_COLORS } from '../models/records/project';
import Glyph from './Glyph';
import Swatch from './Swatch';
import SwatchGroup from './SwatchGroup';
import type { ProjectColor } from '../models/records/project';

type Props = { value: ProjectColor; onChange: (color: ProjectColor) => void };

export default function ColorPicker({ value, onChange }: Props) {
  return (
    <SwatchGroup>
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
    </SwatchGroup>
  );
}
