import { Router } from 'express';

export function createStoreBillingStandIn({ url, publicUrl }) {
  return { router: Router(), environment: {}, controls: [] };
}
