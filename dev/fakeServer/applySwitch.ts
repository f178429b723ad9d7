import type {FakeServer} from './FakeServer';

export const SWITCH_HELP =
  'Type a switch and press Enter: delay MILLISECONDS, offline, refuse, normal';

/** Applies one line typed in the terminal, and returns the reply. */
export function applySwitch(server: FakeServer, line: string): string {
  const [name, milliseconds] = line.trim().split(/\s+/);
  if (name === 'delay' && Number(milliseconds) >= 0) {
    server.delayMilliseconds = Number(milliseconds);
    return `Each response is delayed by ${milliseconds} ms`;
  }
  if (name === 'offline') {
    server.isOffline = true;
    return 'The server is unreachable';
  }
  if (name === 'refuse') {
    server.refusal = {code: 'validation_failed', pattern: /^(PUT|DELETE) /};
    return 'Each write is refused with status 400';
  }
  if (name === 'normal') {
    server.delayMilliseconds = 0;
    server.isOffline = false;
    server.refusal = null;
    return 'All switches are off';
  }
  return SWITCH_HELP;
}
