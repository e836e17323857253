import type { Coordinates } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GeofenceView } from '../../../shared/components';

/** The circle is the accuracy of the fix. The Administrator sets the office's radius. */
export function ProposedPinView({
  fix,
}: {
  fix: Coordinates & { accuracyM: number };
}): ReactElement {
  const radiusM = Math.max(1, Math.ceil(fix.accuracyM));
  return <GeofenceView office={{ lat: fix.lat, lng: fix.lng, radiusM }} style={styles.map} />;
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 200 } });
