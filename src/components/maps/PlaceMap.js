import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { corners, palette } from '@constants/theme';
import { useSessionStore } from '@stores/session';
import DrawnMap from './DrawnMap';

const KM_PER_DEGREE = 111;

/** A pin, or a circle of `radiusKm` around the point. */
const PlaceMap = (place) => {
  const online = useSessionStore((state) => state.online);
  // An Android build with no key crashes as the map mounts; with no signal the tiles would be blank.
  const hasTiles = online && (Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapKey);
  if (!hasTiles) return <DrawnMap {...place} />;

  const { lat, lng, radiusKm, label } = place;
  const centre = { latitude: lat, longitude: lng };
  const span = ((radiusKm ?? 0.25) * 2.4) / KM_PER_DEGREE;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <MapView
        style={styles.map}
        region={{ ...centre, latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
      >
        {radiusKm ? (
          <Circle
            center={centre}
            radius={radiusKm * 1000}
            fillColor={palette.areaFill}
            strokeColor={palette.action}
          />
        ) : (
          <Marker coordinate={centre} pinColor={palette.action} />
        )}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  // A map that took touches would trap the page's scrolling.
  frame: { height: 150, borderRadius: corners.control, overflow: 'hidden', pointerEvents: 'none' },
  map: { flex: 1 },
});

export default PlaceMap;
