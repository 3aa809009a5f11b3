const { resolveApiUrl } = require('./api-url');

const VARIABLE_NAME = 'PRITCHEL_API_URL';

/**
 * Babel plugin that replaces `process.env.PRITCHEL_API_URL` with the address of the build.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = function inlineApiUrl({ types }) {
  return {
    visitor: {
      MemberExpression(path, state) {
        if (!path.matchesPattern(`process.env.${VARIABLE_NAME}`)) return;
        const isRelease = state.file.opts.envName === 'production';
        path.replaceWith(types.stringLiteral(resolveApiUrl(process.env[VARIABLE_NAME], isRelease)));
      },
    },
  };
};
