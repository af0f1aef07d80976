/** Screens' titles by route. A link to a screen bears its title. */
export const TITLES = {
  figures: 'All figures',
  lows: 'Lows',
  settings: 'Settings',
  sources: 'Sources',
  record: 'Track record',
  feedback: 'Feedback',
  notice: 'Disclaimer',
  help: 'Getting readings in',
  privacy: 'Privacy',
  questions: 'Daily questions',
  'insight/[id]': 'Insight',
  // These set their own.
  'day/[date]': '',
  'window/[date]/[window]': '',
};
