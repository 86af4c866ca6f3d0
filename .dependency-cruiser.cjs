// It runs twice, since the server and the app resolve aliases differently: from the root, and from app/.
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const appBase = 'components|design|data|i18n|utils';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['dynamic-import'] } }),
    forbid('core-imports-neither-side', { path: '^core/' }, { path: '^(server|app)/' }),
    forbid('core-has-no-io', { path: '^core/' }, { dependencyTypes: ['core'] }),
    forbid('core-has-no-react', { path: '^core/' }, { path: 'node_modules/(react|expo)' }),
    forbid('server-core-is-lowest', { path: '^server/src/core/' }, { path: '^server/src/(?!core/)' }),
    forbid(
      'server-data-knows-no-logic',
      { path: '^server/src/data/' },
      { path: '^server/src/(?!core/|data/)' },
    ),
    forbid(
      'only-the-start-loads-capabilities',
      { path: '^server/src/(?!capabilities)' },
      { path: '^server/src/[^/]+/index\\.ts' },
    ),
    forbid(
      'only-a-capability-loads-its-routes',
      { path: '^server/src/', pathNot: '(index|Routes)\\.ts$' },
      { path: '^server/src/.*Routes\\.ts$' },
    ),
    forbid('sides-meet-only-in-core', { path: '^server/' }, { path: '^app/' }),
    forbid('app-knows-no-server', {}, { path: '^\\.\\./server/' }),
    forbid(
      'app-base-is-lowest',
      { path: `^(${appBase})/` },
      { path: '^(features|screens|navigation|initialization)/' },
    ),
    forbid(
      'features-know-no-screen',
      { path: '^features/' },
      { path: '^(screens|navigation|initialization)/' },
    ),
    forbid(
      'screens-stand-alone',
      { path: '^screens/([^/]+)/' },
      { path: '^(screens|navigation)/', pathNot: '^screens/$1/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^test/|^public/|^\\.expo/' },
    tsPreCompilationDeps: true,
  },
};
