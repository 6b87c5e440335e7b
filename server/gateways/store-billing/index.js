export function createStoreBillingGateway() {
  return null;
}
