/** Also resolves packages whose `exports` have an `import` condition and no `require` condition. */
module.exports = function resolveModule(specifier, options) {
  try {
    return options.defaultResolver(specifier, options);
  } catch {
    return options.defaultResolver(specifier, {...options, conditions: ['node', 'import']});
  }
};
