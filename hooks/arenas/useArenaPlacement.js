import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getCities } from '../../utils/bundledCities.js';
import { findNearest } from '../../utils/distance.js';
import { useDeviceLocation } from './useDeviceLocation.js';

/** Sets `city`, `timezone`, `lat` and `lng` in `form`, from a city, the device's location or a point on the map. */
export function useArenaPlacement({ control, setValue }) {
  const { failure, isLocating, requestLocation } = useDeviceLocation();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  // Separate from the pin, so that moving the pin keeps the user's zoom.
  const [mapCenter, setMapCenter] = useState({ lat, lng });

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function setLocation(city, point) {
    setMapCenter(point);
    setValues({ city: city.name, timezone: city.timezone, lat: point.lat, lng: point.lng });
  }

  return {
    pin: lat === null ? null : { lat, lng },
    mapCenter,
    isLocating,
    locationFailure: failure,
    movePin: setValues,
    setLocationFromCity: (city) => setLocation(city, city),
    async setLocationFromDevice() {
      const { point } = await requestLocation();
      if (point) setLocation(findNearest(getCities(), point), point);
    },
  };
}
