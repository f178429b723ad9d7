import {screen} from '@testing-library/react-native';
import {FakeServer} from '@dev/fakeServer/FakeServer';
import {launchSignedOut} from '@dev/testing/accountFixture';
import {pressButton, typeText} from '@dev/testing/entryActions';

test.each([
  ['1234567', '1234567', 'Use at least 8 characters'],
  ['x'.repeat(129), '', 'Use at most 128 characters'],
  ['12345678', '12345679', 'The passwords don’t match'],
])(
  'password case %# shows its error and sends nothing',
  async (password, confirmation, message) => {
    const server = new FakeServer();
    await launchSignedOut(server);
    await pressButton('Create account');
    await typeText('Email', 'home@example.com');
    await typeText('Password', password);
    await typeText('Confirm password', confirmation);

    await pressButton('Create account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.requestLines).toEqual([]);
  },
);
