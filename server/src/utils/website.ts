const DOMAIN_NAME = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

/** Returns `text` as an http or https address, with https as the default, or undefined when it is not one. */
export function normalizeWebsite(text: string): string | undefined {
  const [, scheme = 'https', address = ''] = /^(?:(https?):\/\/)?(\S+)$/i.exec(text) ?? [];
  const website = `${scheme.toLowerCase()}://${address}`;
  if (!/^[\p{L}\d]/u.test(address) || !URL.canParse(website)) return undefined;

  // Behind the default scheme, another one parses as credentials (mailto:a@b.in) or as a host without a dot (ftp://).
  const { hostname, username, password } = new URL(website);
  return DOMAIN_NAME.test(hostname) && !username && !password ? website : undefined;
}
