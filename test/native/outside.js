import path from 'node:path';

export const inProject = file => path.resolve(__dirname, '../..', file);

/** Loads a module with Node itself, outside Jest's tablet: for servers, threads and `node:sqlite`. */
export const requireOutside = process.getBuiltinModule('module').createRequire(inProject('package.json'));
