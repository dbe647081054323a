import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { PROJECT_ICONS } from '../models/records/project';
import { radius, size } from '../styles/metrics';
import Glyph from './Glyph';
import Icon from './Icon';
import Swatch from './Swatch';
import SwatchGroup from './SwatchGroup';
import type { ProjectColor, ProjectIcon } from '../models/records/project';

const useStyles = createUseStyles(({ colors }) => ({
  unselected: {
    width: size.glyph,
    height: size.glyph,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
}));

type Props = {
  value: ProjectIcon;
  color: ProjectColor;
  onChange: (icon: ProjectIcon) => void;
};

export default function IconPicker({ value, color, onChange }: Props) {
  const styles = useStyles();
  return (
    <SwatchGroup>
      {PROJECT_ICONS.map(icon => (
        <Swatch
          key={icon}
          accessibilityLabel={`${icon} icon`}
          isSelected={icon === value}
          onPress={() => onChange(icon)}
        >
          {icon === value ? (
            <Glyph color={color} icon={icon} />
          ) : (
            <View style={styles.unselected}>
              <Icon name={icon} />
            </View>
          )}
        </Swatch>
      ))}
    </SwatchGroup>
  );
}
