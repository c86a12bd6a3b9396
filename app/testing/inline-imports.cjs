// Jest's module loader has no import(), so tests load lazy code with require().
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(template.expression.ast`(async () => require(${source}))()`);
    },
  },
});
