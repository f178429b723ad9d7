import {screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {
  launchSignedOut,
  pressButton,
  typeText,
} from '@dev/testing/accountFixture';

test.each([
  ['1234567', '1234567', 'Use at least 8 characters'],
  ['x'.repeat(129), '', 'Use at most 128 characters'],
  ['12345678', '12345679', 'The passwords don’t match'],
])(
  'password case %# shows its error and sends nothing',
  async (password, confirmation, message) => {
    const server = new FakeServer();
    await launchSignedOut(server);
    pressButton('Create account');
    typeText('Email', 'home@example.com');
    typeText('Password', password);
    typeText('Confirm password', confirmation);

    pressButton('Create account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.requestLines).toEqual([]);
  },
);
