import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapViewProps } from '../../models/services/mapServices';

export default function NativeMapView({
  region,
  pins,
  onPinPress,
  onMapPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);

  // The `region` prop would undo the user's panning on each render.
  useEffect(() => {
    if (region) {
      mapRef.current?.animateToRegion(region);
    }
  }, [region]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region ?? undefined}
      toolbarEnabled={false}
      onPress={event => onMapPress?.(event.nativeEvent.coordinate)}
      // Google Maps reports a tap on a named place only through this event.
      onPoiClick={event => onMapPress?.(event.nativeEvent.coordinate)}
    >
      {pins.map(({ id, title, color, latitude, longitude }) => (
        <Marker
          key={id}
          coordinate={{ latitude, longitude }}
          title={title}
          pinColor={color}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </MapView>
  );
}
