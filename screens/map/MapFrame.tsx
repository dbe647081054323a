import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useServices } from '../../context/useServices';
import { radius } from '../../styles/metrics';
import type { MapViewProps } from '../../models/services/mapServices';

const WINDOW_HEIGHT_SHARE = 0.4;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
});

/** Renders nothing in a build without maps. */
export default function MapFrame(props: MapViewProps) {
  const { MapView } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;

  return (
    MapView && (
      <View style={[styles.frame, { height }]}>
        <MapView {...props} />
      </View>
    )
  );
}
