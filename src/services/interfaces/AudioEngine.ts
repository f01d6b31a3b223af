import type { NativeAudioEngine } from '@pitchloom/audio-engine';
import type { HybridObject } from 'react-native-nitro-modules';

/** The engine's own calls, without the members that Nitro adds to every native object. */
export type AudioEngine = Omit<NativeAudioEngine, keyof HybridObject<{ ios: 'c++' }>>;
