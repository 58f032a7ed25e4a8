import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A style that depends on a few values, made once for each combination. In a browser it becomes a
 * class, which is much cheaper than a style on each element.
 */
export function sharedStyle<
  Values extends (string | number | undefined)[],
  Style extends TextStyle,
>(make: (...values: Values) => Style): (...values: Values) => Style {
  const made = new Map<string, Style>();
  return (...values) => {
    const key = values.join();
    const style = made.get(key) ?? StyleSheet.create({ style: make(...values) }).style;
    made.set(key, style);
    return style;
  };
}
