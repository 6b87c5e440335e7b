import { Router } from 'express';

export function createUspsStandIn({ url, publicUrl }) {
  return {
    router: Router(),
    environment: {
      USPS_URL: url,
      USPS_CLIENT_ID: 'stand-in-client',
      USPS_CLIENT_SECRET: 'stand-in-secret',
      USPS_CRID: '12345678',
      USPS_MID: '901234567',
      USPS_ACCOUNT_NUMBER: '1000012345',
    },
    controls: [],
  };
}
