import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Polyline, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';
import { createUseStyles } from '../../context/createUseStyles';
import { useTheme } from '../../context/useTheme';
import { projectRoute } from '../../data/mileage/projectRoute';
import { expenseSize } from '../../styles/expenses';
import { radius, size, spacing } from '../../styles/metrics';
import type { Route } from '../../models/records/trip';

const { routeGridStep, routeGridDot, routeLine, routeMarker } = expenseSize;

const useStyles = createUseStyles(({ colors }) => ({
  frame: {
    height: size.mapPreviewHeight,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));

type Props = { route: Route };

/** Drawn without map tiles, so it works offline and tells no map service where the user went. */
export default function RouteDrawing({ route }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = size.mapPreviewHeight;
  const points = projectRoute(route, { width, height, padding: spacing.xl });
  const [start, end] = [points[0], points.at(-1)];

  return (
    <View
      accessible
      role="img"
      aria-label="Route of the trip"
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && start && end && (
        <Svg width={width} height={height}>
          <Defs>
            <Pattern
              id="grid"
              patternUnits="userSpaceOnUse"
              width={routeGridStep}
              height={routeGridStep}
            >
              <Circle
                cx={routeGridStep / 2}
                cy={routeGridStep / 2}
                r={routeGridDot}
                fill={colors.divider}
              />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill="url(#grid)" />
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colors.link}
            strokeWidth={routeLine}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={routeMarker}
            fill={colors.card}
            stroke={colors.link}
            strokeWidth={expenseSize.routeMarkerOutline}
          />
          <Circle cx={end[0]} cy={end[1]} r={routeMarker} fill={colors.link} />
        </Svg>
      )}
    </View>
  );
}
