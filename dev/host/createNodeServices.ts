import { createSystemFakes } from '../fakes/createSystemFakes';
import { createHost, type HostOptions } from './createHost';

/** A complete set of services in this process, for tests, benchmarks and sample data. */
export function createNodeServices(options: HostOptions) {
  const host = createHost(options);
  return { ...host, services: { ...createSystemFakes(), ...host.services } };
}

export type NodeServices = ReturnType<typeof createNodeServices>['services'];
