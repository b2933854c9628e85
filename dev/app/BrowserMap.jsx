import { degreesToRadians, wrapLongitude } from 'geofire-common';
import { useId, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { Icon } from '../../components/Icon.jsx';
import { palette } from '../../constants/palette.js';

const PIN_SIZE = 32;

/** An equirectangular projection that fits `region` into `size`. */
function createProjection(region, { width, height }) {
  const lngRatio = Math.cos(degreesToRadians(region.latitude));
  const latScale = Math.min(height / region.latitudeDelta, width / (region.longitudeDelta * lngRatio));
  const lngScale = latScale * lngRatio;
  return {
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + wrapLongitude(lng - region.longitude) * lngScale,
      y: height / 2 - (lat - region.latitude) * latScale,
    }),
    toPoint: (x, y) => ({
      lat: region.latitude - (y - height / 2) / latScale,
      lng: wrapLongitude(region.longitude + (x - width / 2) / lngScale),
    }),
  };
}

function Grid({ userPixel }) {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={{ pointerEvents: 'none' }}>
      <Defs>
        <Pattern id={patternId} width={36} height={36} patternUnits="userSpaceOnUse">
          <Path d="M0 18H36M18 0V36" stroke={palette.white} strokeWidth={2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {userPixel && (
        <Circle
          cx={userPixel.x}
          cy={userPixel.y}
          r={7}
          fill={palette.gray[900]}
          stroke={palette.white}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
}

function Pin({ pixel, onPress }) {
  const style = { position: 'absolute', left: pixel.x - PIN_SIZE / 2, top: pixel.y - PIN_SIZE };
  const icon = <Icon name="location" size={PIN_SIZE} color={palette.green[700]} />;
  if (!onPress) return <View style={[style, { pointerEvents: 'none' }]}>{icon}</View>;
  // The list below the map offers the same links to assistive technology.
  return (
    <Pressable aria-hidden tabIndex={-1} style={style} onPress={onPress}>
      {icon}
    </Pressable>
  );
}

/** The browser's stand-in for device/ArenaMap.jsx: pins at their true relative positions, with no tiles. */
export function BrowserMap({ region, markers, userPoint, onSelectMarker, onSelectPoint }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { toPixel, toPoint } = createProjection(region, size);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!onSelectPoint}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent }) => onSelectPoint(toPoint(nativeEvent.offsetX, nativeEvent.offsetY))}
      >
        <Grid userPixel={userPoint && toPixel(userPoint)} />
      </Pressable>
      {markers.map((marker) => (
        <Pin
          key={marker.id}
          pixel={toPixel(marker)}
          onPress={onSelectMarker && (() => onSelectMarker(marker.id))}
        />
      ))}
    </View>
  );
}
