/** A Babel plugin that turns import() into require(). babel-preset-expo leaves import() to Metro, and Jest cannot run it. */
module.exports = function transformDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath }) {
        const [source] = parentPath.node.arguments;
        parentPath.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
      },
    },
  };
};
