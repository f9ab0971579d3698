/** Returns an ID token for `subject` from the OIDC stand-in, which accepts any subject. */
export async function requestTestIdToken(
  issuerUrl: string,
  clientId: string,
  subject: string,
): Promise<string> {
  const tokenUrl = `${issuerUrl}/token`;
  const response = await fetch(tokenUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ grant_type: 'password', client_id: clientId, username: subject }),
  });
  if (!response.ok) {
    throw new Error(`POST ${tokenUrl} returned status ${response.status}`);
  }
  const body: { id_token?: unknown } = await response.json();
  if (typeof body.id_token !== 'string') {
    throw new Error(`POST ${tokenUrl} returned no id_token`);
  }
  return body.id_token;
}
