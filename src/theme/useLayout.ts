import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** The editors then put their inspector and panels at the side. */
  isLandscape: boolean;
  isNarrow: boolean;
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isNarrow: width < 360, isShort: height < 680 };
}
