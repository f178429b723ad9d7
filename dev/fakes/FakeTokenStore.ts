import type {Tokens, TokenStore} from '@services/services';

export class FakeTokenStore implements TokenStore {
  constructor(public tokens: Tokens | null = null) {}

  load = async (): Promise<Tokens | null> => this.tokens;

  save = async (tokens: Tokens): Promise<void> => {
    this.tokens = tokens;
  };

  clear = async (): Promise<void> => {
    this.tokens = null;
  };
}
