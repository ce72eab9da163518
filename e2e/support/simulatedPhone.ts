import type { SyncRequest, SyncResponse } from '../../src/domain/models';
import type { RecordVersion } from '../../src/domain/records';
import { openSyncDevice, type SyncDevice } from '../../test/syncDevice';
import { callApi, type Member } from './members';

export type NetworkFault = 'none' | 'lostRequest' | 'lostReply';

class NetworkFaultError extends Error {}

/** A phone that runs the app's sync code against the real server, with a settable clock and faults. */
export async function createSimulatedPhone(member: Member, getTrueTimeMs: () => number) {
  let clockSkewMs = 0;
  let fault: NetworkFault = 'none';
  let beforeReply: (() => Promise<void>) | undefined;

  async function postSync(body: SyncRequest): Promise<SyncResponse> {
    if (fault === 'lostRequest') throw new NetworkFaultError();
    const response = await callApi<SyncResponse>('POST /sync', { member, body });
    await beforeReply?.();
    beforeReply = undefined;
    if (fault === 'lostReply') throw new NetworkFaultError();
    return response;
  }

  const options = { postSync, getNowMs: () => getTrueTimeMs() + clockSkewMs };
  let device: SyncDevice = await openSyncDevice(options);

  return {
    getRecords: () => device.records,
    getQueueSummary: () => device.sync.getQueueSummary(),
    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
    },
    async restart() {
      device = await openSyncDevice({ ...options, driver: device.driver });
    },
    /** `duringRequest` runs after the server has replied and before the phone reads the reply. */
    async synchronize(networkFault: NetworkFault = 'none', duringRequest?: () => Promise<void>) {
      fault = networkFault;
      beforeReply = duringRequest;
      await device.sync.synchronize().catch((error) => {
        if (!(error instanceof NetworkFaultError)) throw error;
      });
    },
    /** Every stored version, tombstones included, by "type/id". */
    async readVersions(): Promise<Record<string, RecordVersion>> {
      const rows = await device.database.selectAll<{ key: string; body: string }>(
        "SELECT type || '/' || id AS key, body FROM records",
        [],
      );
      return Object.fromEntries(rows.map(({ key, body }) => [key, JSON.parse(body)]));
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;
