import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ConnectionError, hasStatus, toRequestError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
const API_CONTENT_TYPE = /^(application\/json|text\/csv)/;
const STALE_CLAIMS_HEADER = 'x-stale-claims';

/** How the client reaches the state that lives above it. */
export interface ApiClientOptions {
  baseUrl: string;
  getCredentials(): { memberId: string; accessToken: string } | null;
  refreshTokens(): Promise<void>;
  onReachabilityChange(isReachable: boolean): void;
}

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let options: ApiClientOptions;

export function configureApiClient(newOptions: ApiClientOptions): void {
  options = newOptions;
}

/** Sends `request` without adding a token. */
export async function sendPublicRequest<Result = void>(request: AxiosRequestConfig): Promise<Result> {
  const { baseUrl, onReachabilityChange } = options;
  try {
    const response = await httpClient.request<Result>({ ...request, baseURL: baseUrl });
    // A Wi-Fi login page answers 200 with HTML.
    if (response.status !== 204 && !API_CONTENT_TYPE.test(String(response.headers['content-type'])))
      throw new ConnectionError();
    onReachabilityChange(true);
    refreshStaleClaims(response);
    return response.data;
  } catch (cause) {
    const error = toRequestError(cause);
    if (!axios.isCancel(cause)) onReachabilityChange(!(error instanceof ConnectionError));
    if (axios.isAxiosError(cause)) refreshStaleClaims(cause.response);
    throw error;
  }
}

/**
 * Sends a request as `memberId`, and never as a member who has signed in since.
 * A 401 causes one token refresh and one more attempt.
 */
export async function sendRequest<Result = void>(
  request: AxiosRequestConfig,
  memberId: string | undefined = options.getCredentials()?.memberId,
): Promise<Result> {
  try {
    return await sendAsMember(memberId, request);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    await options.refreshTokens();
    return sendAsMember(memberId, request);
  }
}

async function sendAsMember<Result>(memberId: string | undefined, request: AxiosRequestConfig): Promise<Result> {
  const credentials = options.getCredentials();
  if (!credentials || credentials.memberId !== memberId)
    throw new Error('The member who made the request has signed out');

  const headers = { ...request.headers, Authorization: `Bearer ${credentials.accessToken}` };
  return sendPublicRequest({ ...request, headers });
}

/** A refusal carries the header too, as when a leader has lost their role. */
function refreshStaleClaims(response: AxiosResponse | undefined): void {
  // If this refresh fails, the next response carries the header again.
  if (response?.headers[STALE_CLAIMS_HEADER]) options.refreshTokens().catch(() => undefined);
}
