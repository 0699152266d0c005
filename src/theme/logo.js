/** The Stagehop mark: a dot hopping across three stages. Filled paths in one color. */
export const LOGO = {
  size: 100,
  paths: [
    'M14 70a9 9 0 0 1 18 0v7a9 9 0 0 1-18 0z',
    'M41 60a9 9 0 0 1 18 0v17a9 9 0 0 1-18 0z',
    'M68 50a9 9 0 0 1 18 0v27a9 9 0 0 1-18 0z',
    'M19.1 50.2C23.4 29 39.8 15.6 60.5 17a4 4 0 0 1-.6 8C43.6 23.9 30.5 34.4 26.9 51.8a4 4 0 0 1-7.8-1.6z',
    'M68 25a9 9 0 1 1 18 0a9 9 0 0 1-18 0z',
  ],
};
