const {execFileSync} = require('node:child_process');

/** Builds the assets once, before the workers would each start to. A child process keeps them from Jest's Babel. */
module.exports = () => {
  const prepare = "await (await import('./tools/site/prepare.js')).prepareAssets()";
  execFileSync(process.execPath, ['--input-type=module', '--eval', prepare], {
    cwd: `${__dirname}/../..`,
    stdio: 'inherit',
  });
};
