export function createEbayGateway() {
  return null;
}
