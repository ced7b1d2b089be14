import type { DatePicker } from '../../src/services/datePicker';

export const browserDatePicker: DatePicker = {}; // TODO
