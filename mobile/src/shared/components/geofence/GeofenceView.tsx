import type { Coordinates } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePorts } from '../../hooks';
import { RADIUS, usePalette } from '../../theme';
import { GeofencePlan, type GeofencePlanProps } from './GeofencePlan';

interface GeofenceViewProps extends GeofencePlanProps {
  /** Makes the pin draggable where there is a map. */
  onMovePin?(coordinates: Coordinates): void;
  style?: StyleProp<ViewStyle>;
}

/** The map where the device has one, and a drawn plan elsewhere. */
export function GeofenceView({
  office,
  position = null,
  positionTone,
  onMovePin,
  style,
}: GeofenceViewProps): ReactElement {
  const { OfficeMap } = usePorts();
  const palette = usePalette();
  return (
    <View
      style={[styles.frame, { backgroundColor: palette.card, borderColor: palette.line }, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        {OfficeMap ? (
          <OfficeMap office={office} position={position} onMovePin={onMovePin} />
        ) : (
          <GeofencePlan office={office} position={position} positionTone={positionTone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 240, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
