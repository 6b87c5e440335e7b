import { Router } from 'express';

export function createEbayStandIn({ url, publicUrl }) {
  return { router: Router(), environment: {}, controls: [] };
}
