const EXECUTABLES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the compiler that matches the Hermes version in React Native. */
function getHermescPath() {
  return require.resolve(
    `hermes-compiler/hermesc/${EXECUTABLES[process.platform]}`,
  );
}

module.exports = { getHermescPath };
