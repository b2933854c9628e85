import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { palette } from '../constants/palette.js';

/**
 * Shows `markers`, which are `{ id, name, lat, lng }`, and moves to `region` when its values change.
 * `onSelectMarker(id)` and `onSelectPoint({ lat, lng })` are optional; with neither, the map is static.
 * Only an entry may import this file, because react-native-maps requires its native module at import.
 */
export function ArenaMap({
  region,
  markers,
  userPoint,
  onSelectMarker,
  onSelectPoint,
  provider = PROVIDER_GOOGLE,
}) {
  const isInteractive = Boolean(onSelectMarker ?? onSelectPoint);
  const handlePress = ({ nativeEvent: { coordinate } }) =>
    onSelectPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      provider={provider}
      style={StyleSheet.absoluteFill}
      region={region}
      showsUserLocation={Boolean(userPoint)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {markers.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={name}
          pinColor={palette.green[600]}
          onCalloutPress={() => onSelectMarker?.(id)}
        />
      ))}
    </MapView>
  );
}
