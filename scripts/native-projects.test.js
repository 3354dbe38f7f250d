const { readFileSync } = require('node:fs');

const { version } = require('../package.json');

// Gradle reads the version from package.json; Xcode cannot.
test('MARKETING_VERSION equals the package.json version in both Xcode configurations', () => {
  const project = readFileSync(
    require.resolve('../ios/Placard.xcodeproj/project.pbxproj'),
    'utf8',
  );

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('Android keeps a left-to-right layout in a right-to-left locale', () => {
  const manifest = readFileSync(
    require.resolve('../android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );

  expect(manifest).toContain('android:supportsRtl="false"');
});
