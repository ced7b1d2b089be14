import { useLocales } from 'expo-localization';
import { useState } from 'react';

/** Returns the region at mount. A later change would reload the room and discard a typed message. */
export function useDeviceRegion(): string | undefined {
  const [region] = useState(useLocales()[0].regionCode);
  return region ?? undefined;
}
