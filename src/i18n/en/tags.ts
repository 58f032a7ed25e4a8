export const tags = {
  title: 'Tags',
  chosen: 'Tags: {{names}}',
  find: 'Find or add a tag',
  add: 'Add “{{name}}”',
  hint: 'A tag gathers costs and tasks of any kind, such as a trip. Type a name to add one.',
};
