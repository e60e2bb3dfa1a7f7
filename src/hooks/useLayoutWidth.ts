import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** The content width divided by the font scale, so that large text gets a narrow layout. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, sizes.maxContentWidth) / fontScale;
}

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < sizes.narrowWidth;
}
