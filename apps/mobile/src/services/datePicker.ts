// TODO
export type DatePicker = object;

export const deviceDatePicker: DatePicker = {};
