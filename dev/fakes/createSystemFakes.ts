import { FakeBilling } from '../../test/fakes/FakeBilling';
import { FakeAds } from './FakeAds';
import { FakeAudioSession } from './FakeAudioSession';
import { FakeDevice } from './FakeDevice';
import { FakeImportSources } from './FakeImportSources';
import { FakeRingtones } from './FakeRingtones';
import { FakeSharing } from './FakeSharing';

/** Stand-ins for the services that only a phone has. They run in Node and in the browser. */
export function createSystemFakes() {
  return {
    ads: new FakeAds(),
    audioSession: new FakeAudioSession(),
    billing: new FakeBilling(),
    device: new FakeDevice(),
    importSources: new FakeImportSources(),
    ringtones: new FakeRingtones(),
    sharing: new FakeSharing(),
  };
}

export type SystemFakes = ReturnType<typeof createSystemFakes>;
