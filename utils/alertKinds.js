/** The kinds of alert, most serious first. `profileFlag` is the profile field that turns one on. */
export const ALERT_KINDS = [
  { alert: 'pregnancy', profileFlag: 'pregnant', icon: 'woman-outline' },
  { alert: 'blacklist', profileFlag: null, icon: 'ban-outline' },
  { alert: 'sensitive', profileFlag: 'sensitive', icon: 'leaf-outline' },
  { alert: 'acne', profileFlag: 'acneProne', icon: 'water-outline' },
  { alert: 'baby', profileFlag: 'baby', icon: 'happy-outline' },
];

export const PROFILE_ALERT_KINDS = ALERT_KINDS.filter(({ profileFlag }) => profileFlag);
