import { computeDistanceM, type Coordinates, type Geofence } from '@tapak/core/rules/geofence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { useFormatters } from '../../hooks';
import { FONT_FAMILIES, RADIUS, usePalette, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { computePlanGeometry } from './planGeometry';

const GRID_STEP_PX = 40;
const PIN_SIZE = 36;

export interface GeofencePlanProps {
  office: Geofence;
  position?: Coordinates | null;
  /** The color of the position: `success` where a tap would be accepted. */
  positionTone?: Tone;
}

function createGridPath(width: number, height: number): string {
  const commands: string[] = [];
  for (let x = GRID_STEP_PX; x < width; x += GRID_STEP_PX) commands.push(`M${x} 0V${height}`);
  for (let y = GRID_STEP_PX; y < height; y += GRID_STEP_PX) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

/** The office, its radius and a position, drawn without map tiles. It fills its parent. */
export function GeofencePlan({
  office,
  position = null,
  positionTone = 'success',
}: GeofencePlanProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const palette = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const { officePoint, positionPoint, radiusPx } = computePlanGeometry(office, position, size);
  const radius = formatDistance(office.radiusM);
  const label = position
    ? t('plan.position', { radius, distance: formatDistance(computeDistanceM(office, position)) })
    : t('plan.office', { radius });
  const isPositionBelow = positionPoint !== null && positionPoint.y > officePoint.y;
  const radiusLabelY = officePoint.y + (isPositionBelow ? -radiusPx - 8 : radiusPx + 18);
  const positionColor = palette[positionTone];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {radiusPx > 0 && (
        <>
          <Svg width={size.width} height={size.height}>
            <Path
              d={createGridPath(size.width, size.height)}
              stroke={palette.line}
              strokeOpacity={0.7}
            />
            <Circle
              cx={officePoint.x}
              cy={officePoint.y}
              r={radiusPx}
              fill={palette.primary}
              fillOpacity={0.13}
              stroke={palette.primary}
              strokeWidth={2}
            />
            <Text
              x={officePoint.x}
              y={radiusLabelY}
              textAnchor="middle"
              fill={palette.primary}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={13}
            >
              {radius}
            </Text>
            {positionPoint && (
              <>
                <Line
                  x1={officePoint.x}
                  y1={officePoint.y}
                  x2={positionPoint.x}
                  y2={positionPoint.y}
                  stroke={positionColor}
                  strokeWidth={2}
                  strokeDasharray="5 5"
                />
                <Circle
                  cx={positionPoint.x}
                  cy={positionPoint.y}
                  r={20}
                  fill={positionColor}
                  fillOpacity={0.18}
                />
              </>
            )}
          </Svg>
          <View
            style={[
              styles.pin,
              { left: officePoint.x, top: officePoint.y, backgroundColor: palette.primary },
            ]}
          >
            <Icon name="office-building" color="onPrimary" size={20} />
          </View>
          {positionPoint && (
            <View
              style={[
                styles.dot,
                {
                  left: positionPoint.x,
                  top: positionPoint.y,
                  backgroundColor: positionColor,
                  borderColor: palette.card,
                },
              ]}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    margin: -PIN_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  dot: {
    position: 'absolute',
    width: 20,
    height: 20,
    margin: -10,
    borderWidth: 3,
    borderRadius: RADIUS.round,
  },
});
