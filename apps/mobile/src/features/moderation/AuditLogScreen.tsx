import { Screen } from '../../components/Screen';

export function AuditLogScreen() {
  return <Screen title="AuditLog">{null}</Screen>; // TODO
}
