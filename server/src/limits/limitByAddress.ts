import {getConnInfo} from '@hono/node-server/conninfo';
import type {Context, MiddlewareHandler} from 'hono';
import ipaddr from 'ipaddr.js';
import type {Dependencies} from '../dependencies.js';

/** Each trusted proxy appends one address; a client can forge the others. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses =
    context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress =
    forwardedAddresses[forwardedAddresses.length - trustedProxyCount];
  return forwardedAddress?.trim() ?? getConnInfo(context).remote.address ?? '';
}

/** An IPv6 subscriber controls a whole /64 network. */
function getNetwork(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export function limitByAddress(
  {config, rateLimiter}: Dependencies,
  rule: 'authByAddress' | 'mailByAddress',
): MiddlewareHandler {
  return async (context, next) => {
    const address = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
    await rateLimiter.consume(rule, getNetwork(address));
    await next();
  };
}
