export const purchasesFeature = { routes: [], jobs: {}, sweeps: {} };
