import { useId, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import Glyph from '../../../components/Glyph';
import { useTheme } from '../../../context/useTheme';
import { PROJECT_COLORS } from '../../../models/records/project';
import type { MapViewProps } from '../../../models/services/mapServices';

const DEFAULT_REGION = {
  latitude: 34.05,
  longitude: -118.25,
  latitudeDelta: 1,
  longitudeDelta: 1,
};

/** A street grid with the pins in their relative positions. It neither pans nor zooms. */
export default function FakeMapView({
  region,
  pins,
  onPinPress,
  onMapPress,
}: MapViewProps) {
  const { colors } = useTheme();
  // Two maps can be in the document at once.
  const patternId = useId();
  const [layout, setLayout] = useState({ width: 1, height: 1 });
  const { latitude, longitude, latitudeDelta, longitudeDelta } =
    region ?? DEFAULT_REGION;

  return (
    <View
      aria-label="Map"
      style={StyleSheet.absoluteFill}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onMapPress?.({
          latitude:
            latitude +
            (0.5 - nativeEvent.locationY / layout.height) * latitudeDelta,
          longitude:
            longitude +
            (nativeEvent.locationX / layout.width - 0.5) * longitudeDelta,
        })
      }
    >
      <Svg width="100%" height="100%" pointerEvents="none">
        <Defs>
          <Pattern
            id={patternId}
            width={56}
            height={40}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={56} height={40} fill={colors.divider} />
            <Path d="M0 2H56M2 0V40" stroke={colors.card} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`${pin.title} pin`}
          style={{
            position: 'absolute',
            left:
              (0.5 + (pin.longitude - longitude) / longitudeDelta) *
                layout.width -
              15,
            top:
              (0.5 - (pin.latitude - latitude) / latitudeDelta) *
                layout.height -
              15,
          }}
          onPress={() => onPinPress?.(pin.id)}
        >
          <Glyph
            icon="map-pin"
            shape="square"
            color={
              PROJECT_COLORS.find(name => colors.project[name] === pin.color) ??
              'blue'
            }
          />
        </Pressable>
      ))}
    </View>
  );
}
