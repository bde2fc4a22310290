export const profile = {
  setupTitle: 'Your profile',
  editTitle: 'Edit profile',
  staysOnPhone: 'No account needed. It’s saved on this phone.',
  nickname: {
    label: 'Nickname',
    hint: 'Up to {{limit}} characters, shown on share cards.',
    required: 'Enter a nickname.',
    tooLong: 'Use {{limit}} characters or fewer.',
  },
  weight: {
    label: 'Weight (optional)',
    unit: 'Weight unit',
    hint: 'Used only to estimate calories. Without it, Outround assumes {{weight}} {{unit}}.',
    outOfRange: 'Enter a weight from {{min}} to {{max}} {{unit}}.',
  },
  photo: {
    gallery: 'Choose photo',
    camera: 'Take photo',
    remove: 'Remove photo',
    loading: 'Preparing the photo',
    denied:
      'Outround doesn’t have permission to use the camera or your photos. You can allow it in your phone’s settings.',
    pickFailed: 'The camera or gallery couldn’t be opened. Try again.',
    decodeFailed: 'That photo couldn’t be read. Try another one.',
  },
  saveFailed: 'The photo couldn’t be saved. Free up space or remove the photo, then save again.',
};
