export const plansFeature = { routes: [], jobs: {}, sweeps: {} };
