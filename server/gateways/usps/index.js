export function createUspsGateway() {
  return null;
}
