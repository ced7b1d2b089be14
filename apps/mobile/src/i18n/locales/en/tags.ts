export const tags = {
  placeholder: 'Add a tag',
  add: 'Add tag {{tag}}',
};
