export const GRID_MODES = ['count', 'size'];
export const PREVIEW_BACKGROUNDS = ['checker', 'black', 'white'];
export const THEME_CHOICES = ['light', 'dark', 'system'];
export const LANGUAGE_CHOICES = ['en', 'ru', 'system'];

// An order is a project field and a direction.
export const SORT_ORDERS = [
  'updatedAt:desc',
  'updatedAt:asc',
  'name:asc',
  'name:desc',
  'createdAt:desc',
  'createdAt:asc',
];

export const DEFAULT_SETTINGS = {
  theme: 'system',
  language: 'system',
  lastSort: 'updatedAt:desc',
  lastFilter: { favorites: false, exclusions: false },
  lastGrid: null,
  lastFolder: null,
  useSubfolders: false,
  hasExported: false,
};
