import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useServices } from '../../context/ServicesContext.js';
import { getRegionAround } from '../../utils/mapRegion.js';

/** The injected map, framed around `framedPoints`. Other props go to the map (see device/ArenaMap.jsx). */
export function MapCard({ label, framedPoints, ...mapProps }) {
  const { ArenaMap } = useServices();
  return (
    <View
      role="group"
      aria-label={label}
      style={tw`h-48 rounded-xl border border-gray-200 bg-green-100 overflow-hidden`}
    >
      <ArenaMap region={getRegionAround(framedPoints)} {...mapProps} />
    </View>
  );
}
