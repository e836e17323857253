const TEST_FILE = '\\.(test|spec)\\.tsx?$';

/** Forbids imports from source files matching `from` to files matching `to`. */
function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to: { path: to } };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImport('core-imports-no-workspace', '^core/', '^(server|mobile|web|dev|e2e|bench)/'),
    forbidImport('server-imports-only-core', '^server/', '^(mobile|web|dev|e2e|bench)/'),
    forbidImport('mobile-imports-only-core', '^mobile/', '^(server|web|dev|e2e|bench)/'),
    forbidImport('web-imports-only-mobile-and-core', '^web/', '^(server|dev|e2e|bench)/'),
    forbidImport('dev-imports-no-tests', '^dev/', '^(e2e|bench)/'),
    forbidImport('db-is-lowest', '^server/src/db/', '^server/src/(records|features|http)/'),
    forbidImport(
      'records-below-features',
      '^server/src/(records|http|print)/',
      '^server/src/features/',
    ),
    forbidImport('store-is-lowest', '^mobile/src/store/', '^mobile/src/(shared|features|app)/'),
    forbidImport('shared-below-features', '^mobile/src/shared/', '^mobile/src/(features|app)/'),
    forbidImport('features-below-app', '^mobile/src/features/', '^mobile/src/app/'),
    forbidImport('only-entries-import-device', '^mobile/src/(?!device/)', '^mobile/src/device/'),
    {
      name: 'screens-open-by-route-name',
      severity: 'error',
      from: { path: '^mobile/src/features/([^/]+)/' },
      to: { path: '^mobile/src/features/[^/]+/screens/', pathNot: '^mobile/src/features/$1/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|\\.expo|\\.cache|test-results)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
