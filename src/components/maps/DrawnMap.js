import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText, Glyph } from '@components/common';
import { corners, gaps, palette, tones } from '@constants/theme';

const [WIDTH, HEIGHT, CELL, RADIUS] = [800, 120, 24, 48];
const lines = (length, draw) =>
  Array.from({ length: length / CELL + 1 }, (_, index) => draw(index * CELL)).join('');
const GRID = lines(WIDTH, (x) => `M${x + 16} 0V${HEIGHT}`) + lines(HEIGHT, (y) => `M0 ${y + 12}H${WIDTH}`);

const degreesText = (degrees, [positive, negative]) =>
  `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negative : positive}`;

/** A pin, or a circle of `radiusKm`, with a scale: for where there are no map tiles. */
const DrawnMap = ({ lat, lng, radiusKm, label }) => (
  <View accessible role="img" aria-label={label} style={styles.map}>
    <Svg width={WIDTH} height={HEIGHT} style={styles.drawing}>
      <Path d={GRID} stroke={palette.mapGrid} />
      {radiusKm && (
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={RADIUS}
          fill={palette.areaFill}
          stroke={palette.action}
          strokeWidth={2}
        />
      )}
    </Svg>
    <Glyph name="place" size={36} color={palette.frame} style={styles.pin} />
    <AppText look="caption" style={styles.point}>
      {`${degreesText(lat, 'NS')}\n${degreesText(lng, 'EW')}`}
    </AppText>
    <AppText look="caption" style={styles.scale}>
      {radiusKm ? `${radiusKm} km` : '200 m'}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  map: {
    height: HEIGHT,
    borderRadius: corners.control,
    backgroundColor: tones.indigo.tint,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', left: '50%', marginLeft: -WIDTH / 2 },
  pin: { marginBottom: 30 },
  point: { position: 'absolute', left: gaps.tight, top: gaps.tight },
  scale: {
    position: 'absolute',
    right: gaps.tight,
    bottom: gaps.tight,
    width: RADIUS,
    textAlign: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.frame,
  },
});

export default DrawnMap;
