/**
 * Follows a column to match any value of one parameter, a JSON array. The statement stays the same
 * however long the list is, and SQLite's limit on parameters does not apply.
 */
export const IN_LIST = 'in (select value from json_each(?))';
