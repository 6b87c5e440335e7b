import { Router } from 'express';

export function createPaymentsStandIn({ url, publicUrl }) {
  return {
    router: Router(),
    environment: {
      PAYMENTS_URL: url,
      PAYMENTS_PUBLIC_URL: publicUrl,
      PAYMENTS_SECRET_KEY: 'snd_stand_in',
      PAYMENTS_PUBLISHABLE_KEY: 'pk_snd_stand_in',
    },
    controls: [],
  };
}
