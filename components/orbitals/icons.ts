export const ORBITAL_ICON =
  'M12 12C9.6 9.9 8 8.2 8 6.2a4 3.7 0 0 1 8 0c0 2-1.6 3.7-4 5.8zM12 12c2.4 2.1 4 3.8 4 5.8a4 3.7 0 0 1-8 0c0-2 1.6-3.7 4-5.8zM3.5 12h3M17.5 12h3';
export const CHEVRON_UP_ICON = 'M6 14.5l6-6 6 6';
