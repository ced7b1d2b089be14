import type { DatePicker } from '../../services/datePicker';

export function createMockDatePicker() {
  return {} satisfies DatePicker; // TODO
}
