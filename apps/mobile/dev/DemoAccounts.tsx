export function DemoAccounts() {
  return null; // TODO
}
