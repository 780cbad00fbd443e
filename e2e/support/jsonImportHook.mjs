/** Supplies the attribute that Node requires of a JSON import, and that Metro, Vite and tsx infer. */
export async function resolve(specifier, context, nextResolve) {
  const result = await nextResolve(specifier, context);
  return result.url.endsWith('.json') ? {...result, importAttributes: {type: 'json'}} : result;
}
