import type { HybridObject } from 'react-native-nitro-modules';

/** A hybrid object's own calls, without the members that Nitro adds to every native object. */
export type NativeCalls<Native> = Omit<Native, keyof HybridObject<{ android: 'kotlin' }>>;
