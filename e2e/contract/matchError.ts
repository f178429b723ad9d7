import {expect} from '@playwright/test';

export function matchError(status: number, code: string): object {
  return {status, body: expect.objectContaining({code})};
}
