import {findDevelopmentModules} from './findDevelopmentModules';

const PROJECT_DIRECTORY = '/home/dev/pelletry';

function findInBundle(source) {
  return findDevelopmentModules(
    [`${PROJECT_DIRECTORY}/${source}`],
    PROJECT_DIRECTORY,
  );
}

test.each([
  'dev/fakes/clock.ts',
  'server/src/app.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-dom/index.js',
])('reports %s', source => {
  expect(findInBundle(source)).toEqual([source]);
});

test.each([
  'index.js',
  'src/services/native/deviceLocale.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', source => {
  expect(findInBundle(source)).toEqual([]);
});
