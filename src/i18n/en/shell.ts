export const shell = {
  tabs: {
    index: 'Home',
    money: 'Money',
    tasks: 'Tasks',
    habits: 'Habits',
    workouts: 'Workouts',
  },
  sections: 'Sections',
  typeOrSay: 'Type or say anything',
  example: {
    money: '“lunch {{lunch}} by card”',
    tasks: '“call Sam on Friday”',
    habits: '“read 10 pages”',
    workouts: '“ran 5 km in 28 min”',
  },
  speak: 'Speak an entry',
  notifications: 'Notifications',
  levelUp: 'Level {{level}}',
  levelUpBody: 'You leveled up. Keep it going!',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  writeFailed: {
    title: 'That wasn’t saved',
    body: 'Nothing was changed, and your other records are safe. Check that this device has free space, then try again.',
  },
  otherTab: {
    title: 'Open in another tab',
    body: 'To keep your data safe, the app runs in one tab at a time. Close the other tab and this one will continue by itself.',
  },
  openFailed: {
    saveCopy: 'Save a copy of the data',
    copyFailed: 'The file couldn’t be read.',
    title: 'Your data couldn’t be opened',
    body: 'Nothing has been erased. Check that this device has free space and allows the app to store data, then try again.',
    newer:
      'It was saved by a newer version of the app. Nothing has been erased. Update the app to open it.',
  },
  crashed: {
    title: 'This screen ran into a problem',
    body: 'Everything you saved is safe.',
  },
  notFound: {
    title: 'There’s nothing here',
    body: 'The link may be old or mistyped.',
  },
  details: 'Technical details',
  goHome: 'Go to Home',
};
