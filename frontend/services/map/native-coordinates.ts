import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { MapRegion } from '@quadhop/domain/map/region';
import type { LatLng, Region } from 'react-native-maps';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromNativeRegion(region: Region): MapRegion {
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}
