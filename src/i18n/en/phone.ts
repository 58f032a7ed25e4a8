export const phone = {
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  shared: {
    title: 'Shared with the app',
    nothing: 'Nothing could be read. If it was a file, choose it here instead.',
  },
  widget: {
    name: 'Today',
    open: 'Open the app to see today',
    nothing: 'Nothing left for today',
    habits_one: '{{count}} habit',
    habits_other: '{{count}} habits',
    tasks_one: '{{count}} task',
    tasks_other: '{{count}} tasks',
  },
};
