import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const NOT_FOR_THE_APP =
  /^(dev|test|bench)\/|^node_modules\/(react-native-web|react-dom|idb-keyval|fflate)\//;

const { sources } = JSON.parse(readFileSync('build/main.jsbundle.map', 'utf8'));
const modules = sources.map(source => path.relative('.', source));

assert(modules.includes('src/api/deviceServices.ts'), 'The device adapters are not in the bundle');
assert.deepEqual(
  modules.filter(name => NOT_FOR_THE_APP.test(name)),
  [],
);
console.log(`The iOS bundle holds no stand-in among its ${modules.length} modules.`);
