import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { codegenConfig } from '../../package.json';

function readFound(folder, fileName) {
  const found = fs.readdirSync(folder, { recursive: true }).find(name => name.endsWith(`/${fileName}`));
  return fs.readFileSync(`${folder}/${found}`, 'utf8').replace(/\s+/g, ' ');
}

const MODULES = fs.readdirSync('src/api').flatMap(name => name.match(/^(Native\w+)\.ts$/)?.[1] ?? []);

beforeAll(() => void execSync('npm run codegen', { stdio: 'pipe' }));

test.each(MODULES)('%s implements every generated method exactly, and is registered', name => {
  const className = codegenConfig.ios.modulesProvider[name];
  const source = readFound('ios/Plywave', `${className}.mm`);
  const [protocol] = readFound('build/codegen', 'PlywaveSpecs.h').match(`@protocol ${name}Spec .*?@end`);
  const signatures = protocol.match(/- \([^;]+/g);

  expect(signatures.filter(signature => !source.includes(`${signature} {`))).toEqual([]);
  expect(source).toContain(`@interface ${className} : ${name}SpecBase <${name}Spec`);
  expect(source).toContain(`moduleName { return @"${name}"; }`);
  expect(source).toContain(`make_shared<facebook::react::${name}SpecJSI>(params)`);
  expect(readFound('build/codegen', 'RCTModuleProviders.mm')).toContain(`@"${name}": @"${className}"`);
});
