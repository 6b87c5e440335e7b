export function createPaymentsGateway() {
  return null;
}
