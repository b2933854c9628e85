import { useMutation } from '@tanstack/react-query';
import { requestDeviceLocation } from '../../device/location.js';

/**
 * `requestLocation()` prompts and resolves as requestDeviceLocation does. It is a mutation, so that no refetch
 * prompts again and the exact point stays out of the persisted cache.
 */
export function useDeviceLocation() {
  const { data, isPending, mutateAsync } = useMutation({ mutationFn: requestDeviceLocation, gcTime: 0 });
  return { point: data?.point, failure: data?.failure, isLocating: isPending, requestLocation: mutateAsync };
}
