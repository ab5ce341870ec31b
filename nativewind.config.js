// inlineRem: the native default is 14, which would take spacing off the 4-point grid.
module.exports = { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true };
