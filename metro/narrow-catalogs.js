const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/**
 * A compiled catalog is one string of JSON, and Hermes gives every character two bytes if any is
 * past ASCII. This Babel plugin writes those as JSON's escapes, wherever that comes out smaller.
 */
module.exports = ({ types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!filename?.endsWith(".po") || !call.get("callee").matchesPattern("JSON.parse")) return;
      const json = call.node.arguments[0].value;
      const ascii = json.replace(/[\x80-\uffff]/g, escaped);
      if (ascii.length < json.length * 2) call.node.arguments = [types.stringLiteral(ascii)];
    },
  },
});
