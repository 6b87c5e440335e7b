export const ordersFeature = { routes: [], jobs: {}, sweeps: {} };
