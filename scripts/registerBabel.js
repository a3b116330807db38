// Lets a Node script import the app's modules: node --require ./scripts/registerBabel.js SCRIPT
require("@babel/register")({ cwd: require("node:path").join(__dirname, "..") });
