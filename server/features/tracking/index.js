export const trackingFeature = { routes: [], jobs: {}, sweeps: {} };
