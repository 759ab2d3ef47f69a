import type { BillingService } from '../../services/BillingService';
import type { Services } from '../../services/Services';

type BillingResponse<Value> = { ok: true; value: Value } | { ok: false };

/** Never rejects. `ok` is false when there is no adapter or network, or when `request` rejects. */
export async function requestBilling<Value>(
  { billing, isOnline }: Services,
  request: (billing: BillingService) => Promise<Value>,
): Promise<BillingResponse<Value>> {
  try {
    if (!billing || !(await isOnline())) return { ok: false };
    return { ok: true, value: await request(billing) };
  } catch {
    return { ok: false };
  }
}
