import { computeDistanceM, type Coordinates } from '@tapak/core/rules/geofence';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { OfficeMapProps } from '../ports';
import { LIGHT_PALETTE } from '../shared/theme';

const METERS_PER_DEGREE = 111_195;
/** The visible radius changes in steps, so that GPS jitter does not move the camera. */
const VISIBLE_RADIUS_STEP_M = 50;
const MARGIN_FACTOR = 1.3;
const MAX_SPAN_DEG = 90;
const OVERLAY_COLOR = LIGHT_PALETTE.primary;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The span around the office that shows both the whole geofence and the position. */
function computeSpanDeg({ office, position }: OfficeMapProps): number {
  const radiusM = Math.max(office.radiusM, position ? computeDistanceM(office, position) : 0);
  const visibleRadiusM = Math.ceil(radiusM / VISIBLE_RADIUS_STEP_M) * VISIBLE_RADIUS_STEP_M;
  return Math.min(MAX_SPAN_DEG, (2 * visibleRadiusM * MARGIN_FACTOR) / METERS_PER_DEGREE);
}

export function GoogleOfficeMap({ office, position, onMovePin }: OfficeMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const spanDeg = computeSpanDeg({ office, position });
  const isPinEditable = onMovePin !== undefined;
  const region = useMemo(
    () => ({
      latitude: office.lat,
      longitude: office.lng,
      latitudeDelta: spanDeg,
      longitudeDelta: spanDeg,
    }),
    [office.lat, office.lng, spanDeg],
  );

  useEffect(() => {
    // On Android the map can be ready before its layout, and `animateToRegion` then throws.
    if (isMapReady && hasSize) mapRef.current?.animateToRegion(region);
  }, [isMapReady, hasSize, region]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="light"
      initialRegion={region}
      onMapReady={() => setIsMapReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      // A map that pans takes every drag from the screen's ScrollView.
      scrollEnabled={isPinEditable}
      // Satellite imagery shows the office's roof where the street map has no buildings.
      mapType={isPinEditable ? 'hybrid' : 'standard'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={toLatLng(office)}
        radius={office.radiusM}
        strokeWidth={2}
        strokeColor={OVERLAY_COLOR}
        fillColor={`${OVERLAY_COLOR}26`}
      />
      <Marker
        coordinate={toLatLng(office)}
        pinColor={OVERLAY_COLOR}
        draggable={isPinEditable}
        onDragEnd={({ nativeEvent: { coordinate } }) =>
          onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      />
      {/* Not `showsUserLocation`: that would start a second location watch inside the map. */}
      {position && (
        <Marker coordinate={toLatLng(position)} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={styles.positionDot} />
        </Marker>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  positionDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: OVERLAY_COLOR,
  },
});
