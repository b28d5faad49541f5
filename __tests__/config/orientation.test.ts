import { readFileSync } from 'node:fs';

test('an iPhone rotates to both landscape orientations', () => {
  const plist = readFileSync('ios/Rubban/Info.plist', 'utf8');
  const [, orientations] = plist.match(/UISupportedInterfaceOrientations<\/key>(.*?)<\/array>/s);
  expect(orientations).toMatch(/LandscapeLeft.*LandscapeRight/s);
});

test('Android rotates without restarting the activity', () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  expect(manifest).not.toContain('screenOrientation');
  expect(manifest).toMatch(/configChanges="[^"]*orientation[^"]*screenSize/);
});
