import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns a uuid that is stable while the component is mounted, so that a retried command creates nothing twice. */
export function useNewId() {
  const [id] = useState(() => randomUUID());
  return id;
}
