export const settings = {
  profileSummary: '{{weight}} {{unit}} · Edit profile',
  profileSummaryWithoutWeight: 'No weight · Edit profile',
  section: {
    appearance: 'Appearance',
    workout: 'During a workout',
    data: 'Your data',
    about: 'About',
  },
  language: { label: 'Language', ko: '한국어', en: 'English', system: 'System' },
  theme: { label: 'Theme', light: 'Light', dark: 'Dark', system: 'System' },
  sounds: {
    label: 'Sounds',
    description: 'Cues need Outround on screen. They play even in silent mode.',
  },
  vibration: 'Vibration',
  backup: {
    label: 'Back up',
    last: 'Last made {{date}}. Keep a copy off this phone.',
    never: 'None yet. Keep a copy off this phone.',
    failedTitle: 'Couldn’t back up',
    unrestorable: 'This backup couldn’t be restored later, so it wasn’t made. {{cause}}',
  },
  restore: { label: 'Restore', description: 'Replace your data with a backup' },
  csv: {
    label: 'Export CSV',
    description: 'Your workouts, for a spreadsheet',
    failedTitle: 'Couldn’t export',
    noWorkouts: 'There are no workouts to export yet. Finish your first race, then try again.',
  },
  incompleteExport: {
    title: 'This file will be incomplete',
    message: 'Some saved data couldn’t be read and won’t be in it. Keep your earlier backups.',
    confirm: 'Share what’s readable',
  },
  exportFailed: 'The file couldn’t be created or shared. Free up space and try again.',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes your profile, photo, settings, achievements and {{workouts}} from this phone. Only a backup can bring them back.',
    confirm: 'Delete everything',
  },
  guide: 'Movement guide',
  privacy: {
    title: 'Privacy',
    statement:
      'Outround has no account and never goes online. Your data leaves the app only when you share a card, a backup or an export, or when your phone’s own backup or transfer copies it. A phone backup may leave out your workouts, so use Back up.',
  },
  version: 'Outround {{version}}',
};
