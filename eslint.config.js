const js = require("@eslint/js");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const inApp = (folder) => `./mobileapp/src/${folder}`;
const VIEWS = ["App.js", "navigation", "screens", "components", "context", "hooks"].map(inApp);

// Data goes one way: screens → store → services → storage → rules. See docs/architecture.md.
const importDirections = [
  {
    target: ["./mobileapp/index.js", "./mobileapp/src", "./backend/server.js", "./backend/src"],
    from: ["./dev", "./mobileapp/test", "./backend/test"],
    message: "Nothing that ships imports dev or test code.",
  },
  {
    target: VIEWS,
    from: ["storage", "device"].map(inApp),
    message: "Screens reach data through the store, and the device through its context.",
  },
  {
    target: ["navigation", "screens", "components", "hooks"].map(inApp),
    from: inApp("services"),
    message: "Screens reach services through the store or a context.",
  },
  {
    target: ["components", "hooks"].map(inApp),
    from: ["screens", "navigation"].map(inApp),
    message: "Shared parts do not depend on a screen.",
  },
  { target: inApp("store"), from: [...VIEWS, inApp("device")] },
  { target: inApp("services"), from: [...VIEWS, ...["store", "device"].map(inApp)] },
  { target: inApp("storage"), from: [...VIEWS, ...["store", "services", "device"].map(inApp)] },
  { target: inApp("device"), from: [...VIEWS, ...["store", "services", "storage"].map(inApp)] },
  {
    target: inApp("rules"),
    from: "./mobileapp/src",
    except: ["./rules"],
    message: "Rules are pure functions.",
  },
];

const notOnHermes = "The phone's JavaScript engine lacks it.";
const missingOnPhones = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Iterator" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
].map((entry) => ({ ...entry, message: notOnHermes }));

const appSyntax = [
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
    message: `Iterator helpers: ${notOnHermes}`,
  },
  {
    selector: "MemberExpression[object.callee.property.name='matchAll'][property.name!='next']",
    message: `Iterator helpers: ${notOnHermes}`,
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: "The app never asks whether it runs in a browser. Hand in a stand-in from dev/.",
  },
];

const presentTime = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
].map((selector) => ({ selector, message: "The present time comes from device.clock." }));

const appImports = [
  { name: "lucide-react-native", message: "Import icons singly: the barrel adds 2.6 MB." },
  { name: "date-fns", message: "Import functions singly, such as date-fns/format." },
  { name: "zod", message: "It adds 0.7 MB to the app." },
];
const timeZoneImports = [{ group: ["date-fns-tz"], message: "Use rules/timeZone.js." }];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "*/android", "*/ios"]),
  js.configs.recommended,
  expo,
  {
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importDirections }],
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["mobileapp/index.js", "mobileapp/src/**"],
    rules: {
      "no-restricted-imports": ["error", { paths: appImports, patterns: timeZoneImports }],
      "no-restricted-properties": ["error", ...missingOnPhones],
      "no-restricted-syntax": ["error", ...appSyntax, ...presentTime],
    },
  },
  {
    files: ["mobileapp/src/device/**"],
    rules: { "no-restricted-syntax": ["error", ...appSyntax] },
  },
  {
    files: ["mobileapp/src/rules/timeZone.js"],
    rules: { "no-restricted-imports": ["error", { paths: appImports }] },
  },
  {
    files: ["**/*.config.js", ".ci/**", "backend/**", "dev/**", "mobileapp/test/**"],
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
  },
  {
    files: ["mobileapp/test/**"],
    languageOptions: { globals: globals.jest },
  },
]);
