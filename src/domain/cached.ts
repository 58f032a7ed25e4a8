/** Works out each key's value once, and keeps it for as long as the returned function lives. */
export function cached<Value, Key = string>(make: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) {
      values.set(key, make(key));
    }
    return values.get(key) as Value;
  };
}
