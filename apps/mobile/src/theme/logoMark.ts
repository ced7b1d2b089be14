/** The geometry that the Logo component and the rendered app icons share. */
export const logoMark = {
  size: 72,
  cornerRadius: 20,
  strokeWidth: 5,
  path: 'M47.5 23.5A17 17 0 1 0 53 36H35m6-6-6 6 6 6',
};
