export const labelsFeature = { routes: [], jobs: {}, sweeps: {} };
