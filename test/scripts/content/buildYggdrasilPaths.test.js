import { buildYggdrasilPaths } from '../../../scripts/content/artwork/buildYggdrasilPaths.js';

test('draws the same tree in every build', () => {
  expect(buildYggdrasilPaths()).toEqual(buildYggdrasilPaths());
});

// The native path parsers of react-native-svg throw on malformed data.
test('writes only finite numbers, and no command without its arguments', () => {
  for (const path of Object.values(buildYggdrasilPaths()).flat()) {
    expect(path).toMatch(/^M[-\d. MZaq]+$/);
    expect(path).not.toMatch(/[Maq](?![-\d])/);
  }
});
