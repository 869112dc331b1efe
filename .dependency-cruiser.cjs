const TEST_FILE = String.raw`\.test\.tsx?$`;

/** Source under `from` may not import anything under `to`. Tests beside it may. */
const ban = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: `^(${from})`, pathNot: TEST_FILE },
  to: { path: `^(${to})` },
});

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      // A route table loads its screens on demand, and they read its types: no cycle at run time.
      to: { circular: true, viaOnly: { dependencyTypesNot: ['dynamic-import'] } },
    },
    ban(
      'shipped-code-stands-alone',
      String.raw`index\.js|app/|phone/|web/|contract/|server/`,
      'dev/|test/|bench/',
    ),
    ban('contract-imports-neither-side', 'contract/', 'app/|phone/|web/|server/'),
    ban('server-imports-no-client', 'server/', 'app/|phone/|web/'),
    ban('app-is-handed-its-device', 'app/', 'phone/|web/|server/'),
    ban('phone-keeps-to-itself', 'phone/', 'web/|server/'),
    ban('web-keeps-to-itself', 'web/', 'phone/|server/'),
    ban('widgets-know-no-screen', 'app/widgets/', 'app/screens/'),
    ban('model-draws-nothing', 'app/model/', 'app/screens/|app/widgets/'),
    ban(
      'services-come-below-the-model',
      'app/services/',
      'app/(screens|navigation|widgets|model|contexts)/',
    ),
    ban(
      'theme-and-formatters-come-below-widgets',
      'app/(theme|formatters)/',
      'app/(screens|navigation|widgets|model)/',
    ),
  ],
  options: {
    exclude: {
      path: String.raw`(^|/)(node_modules|dist|build)/|^(\.dev|android|ios|vendor|coverage|test-results)/`,
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
