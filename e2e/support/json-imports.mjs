/** A module hook. The app loads its rates with a bare `import()` of JSON, which Node refuses. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolved, importAttributes: { type: 'json' } }
    : resolved;
}
