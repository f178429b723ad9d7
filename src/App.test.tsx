import {render} from '@testing-library/react-native';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {App} from './App';

test('renders with the given services', () => {
  expect(
    render(<App services={createFakeServices()} />).toJSON(),
  ).not.toBeNull();
});
