/** Scheme, host (a name, or an IPv6 address in brackets), port, then anything. */
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const MAX_PORT = 65535;
const DEFAULT_PORTS: Record<string, string> = {http: '80', https: '443'};

export type ServerAddressResult =
  | {ok: true; url: string}
  | {ok: false; reason: 'malformed' | 'insecure'};

/**
 * Reduces a typed or pasted address to its origin. The queue is stored per
 * server, so every spelling of one server must give the same URL.
 */
export function parseServerAddress(
  text: string,
  {allowsHttp}: {allowsHttp: boolean},
): ServerAddressResult {
  const [, scheme = 'https', host, port] =
    ADDRESS_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    return {ok: false, reason: 'malformed'};
  }
  if (scheme === 'http' && !allowsHttp) {
    return {ok: false, reason: 'insecure'};
  }
  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return {ok: true, url: `${scheme}://${host}${portSuffix}`};
}
