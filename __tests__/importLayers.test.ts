import {spawnSync} from 'node:child_process';

// JavaScript file names, because a TypeScript file must exist for ESLint to load its types.
it.each([
  ['src/store/plans/example.js', '../chat/slice', 'nowish/layers'],
  ['src/store/example.js', './chat/slice', 'nowish/layers'],
  ['server/src/modules/users/example.js', '../plans/queries', 'nowish/layers'],
  ['server/src/modules/users/example.js', '../../jobs', 'no-restricted-imports'],
])('rejects an import in %s of %s', (filePath, source, ruleId) => {
  const {stdout} = spawnSync(
    'node_modules/.bin/eslint',
    ['--format=json', '--stdin', `--stdin-filename=${filePath}`],
    {input: `import '${source}';`, encoding: 'utf8'},
  );

  expect(JSON.parse(stdout)).toMatchObject([{messages: [{ruleId}]}]);
});
