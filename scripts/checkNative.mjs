// The checks of the native projects that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse as parseSource, registerDynamicLanguage } from '@ast-grep/napi';
import { parse as parseXcodeProject } from '@bacons/xcode/json';

const CODEGEN_DIRECTORY = 'build/codegen';
const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

function runCommand(command, ...args) {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
}

function listSourceFiles(...patterns) {
  return runCommand('git', 'ls-files', '--cached', '--others', '--exclude-standard', ...patterns)
    .trim()
    .split('\n');
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runCommand('npx', 'react-native', 'config')).dependencies;
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativePackageNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );

  assert.deepEqual(
    Object.keys(linkedPackages).sort(),
    nativePackageNames.sort(),
    'autolinking must link exactly the native dependencies',
  );
  console.log(`autolinking: ${nativePackageNames.length} packages`);
}

function checkCodegen() {
  for (const platform of ['ios', 'android']) {
    runCommand(
      'npx',
      'react-native',
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      CODEGEN_DIRECTORY,
    );
  }
  assert(
    existsSync(`${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/HoodpinSpecs/HoodpinSpecs.h`),
    'codegen wrote no HoodpinSpecs.h',
  );
  console.log('codegen: ios, android');
}

function checkSyntax() {
  registerDynamicLanguage({ swift, kotlin });
  const paths = listSourceFiles('*.swift', '*.kt');
  for (const path of paths) {
    const root = parseSource(
      LANGUAGES_BY_EXTENSION[extname(path)],
      readFileSync(path, 'utf8'),
    ).root();
    const errorNode = root.find({ rule: { kind: 'ERROR' } });
    assert(!errorNode, `syntax error at ${path}:${errorNode?.range().start.line + 1}`);
  }
  console.log(`syntax: ${paths.length} Swift and Kotlin files`);
}

/** Returns `[id, path]` for each file below a group. CocoaPods, Xcode and the SDK supply the others. */
function listGroupFiles(objects, id, parentDirectory) {
  const { children, path = '', sourceTree } = objects[id];
  if (path === 'Pods' || sourceTree !== '<group>') {
    return [];
  }
  const fullPath = join(parentDirectory, path);
  return children
    ? children.flatMap(childId => listGroupFiles(objects, childId, fullPath))
    : [[id, fullPath]];
}

function checkXcodeProject() {
  const { objects, rootObject } = parseXcodeProject(
    readFileSync('ios/Hoodpin.xcodeproj/project.pbxproj', 'utf8'),
  );
  const pathsById = new Map(listGroupFiles(objects, objects[rootObject].mainGroup, 'ios'));
  for (const path of pathsById.values()) {
    assert(existsSync(path), `the Xcode project references the missing file ${path}`);
  }

  const compiledPaths = Object.values(objects)
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files.map(buildFileId => pathsById.get(objects[buildFileId].fileRef)));
  for (const path of listSourceFiles('*.swift', '*.mm')) {
    assert(compiledPaths.includes(path), `${path} belongs to no Xcode target`);
  }
  console.log(`Xcode project: ${pathsById.size} files`);
}

checkAutolinking();
checkCodegen();
checkSyntax();
checkXcodeProject();
