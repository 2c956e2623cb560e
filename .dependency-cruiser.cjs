const TESTS = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to,
});

/** Imports run one way: entry points, then apps, then core. */
module.exports = {
  forbidden: [
    forbid('no-cycles', '', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] },
    }),
    forbid('core-stands-alone', '^packages/', { path: '^(apps|deploy)/' }),
    forbid('core-does-no-io', '^packages/', { dependencyTypes: ['core'] }),
    forbid('core-has-no-framework', '^packages/', {
      path: 'node_modules/(react|expo|fastify|pg|kysely)',
    }),
    forbid('apps-keep-apart', '^apps/([^/]+)/', { path: '^(apps|deploy)/', pathNot: '^apps/$1/' }),
    forbid('app-loads-routes-by-feature', '^apps/app/', { path: 'core/src/api/table' }),
    forbid('entry-points-hand-in-adapters', '^apps/app/src/(?!platform/)', {
      path: '^apps/app/src/platform/(native|web)/',
    }),
    forbid('product-has-no-stand-ins', '^(apps|packages|deploy)/', { path: '^(dev|bench)/' }),
    forbid('only-tests-use-test-support', '^(?!test/)', { path: ['^test/', TESTS] }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/app/(dist|public|ios|android)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
