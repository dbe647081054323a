import type { ComponentType } from 'react';
import type { Coordinates } from '../coordinates';

export type MapPin = Coordinates & { id: string; title: string; color: string };

export type MapRegion = Coordinates & {
  latitudeDelta: number;
  longitudeDelta: number;
};

export type MapViewProps = {
  /** The view moves when this changes. `null` leaves it to the map. */
  region: MapRegion | null;
  pins: MapPin[];
  onPinPress?: (id: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
};

export type MapServices = {
  /** Fills its parent. `null` in an Android build without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Needs the location permission. */
  getCurrentLocation: () => Promise<Coordinates>;
};
