// Lets a Node script import the app's modules: node --require ./scripts/registerBabel.js SCRIPT
// Not with babel.config.js, whose worklets plugin changes its own options and so defeats the cache.
require("@babel/register")({
  cwd: require("node:path").join(__dirname, ".."),
  configFile: false,
  plugins: ["@lingui/babel-plugin-lingui-macro", "@babel/plugin-transform-modules-commonjs"]
});
