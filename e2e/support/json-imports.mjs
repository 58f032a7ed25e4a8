/**
 * A module hook. The app loads its rates with a bare `import()` of JSON, which Node refuses.
 * @type {import('node:module').ResolveHook}
 */
export const resolve = async (specifier, context, nextResolve) => {
  const resolved = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolved, importAttributes: { type: 'json' } }
    : resolved;
};
