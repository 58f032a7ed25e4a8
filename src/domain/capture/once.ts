/** Works an answer out once for each line or clause, however many rules ask for it. */
export function once<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const answers = new WeakMap<Key, Value>();
  return (key) => {
    if (!answers.has(key)) {
      answers.set(key, compute(key));
    }
    return answers.get(key) as Value;
  };
}
