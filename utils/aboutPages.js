/** The values of `page` in the route /about/[page]. Each is also a key of about.json. */
export const ABOUT_PAGES = [
  { page: 'sources', icon: 'library-outline' },
  { page: 'disclaimer', icon: 'medkit-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'terms', icon: 'document-text-outline' },
];
