import { create as createAxios, isCancel } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

const UNREACHABLE_MESSAGE = 'Dinewick can’t be reached. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong on our side. Please try again.';

/** A failed request. `message` is for users, `code` for branching; `status` is absent without a response. */
export class ApiError extends Error {
  constructor(response) {
    const body = response?.data?.code ? response.data : undefined;
    // A proxy answers for a stopped server, without the API's error body.
    const isUnreachable = !response || (!body && GATEWAY_STATUSES.includes(response.status));
    super(body?.message ?? (isUnreachable ? UNREACHABLE_MESSAGE : UNEXPECTED_MESSAGE));
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = body?.code ?? (isUnreachable ? 'unreachable' : 'unexpected');
    this.fieldErrors = body?.errors ?? {};
    this.isUnreachable = isUnreachable;
    this.isGone = this.status === 404;
  }
}

/** Returns an axios instance whose requests resolve to the response body or reject with ApiError. */
export function createApiClient({
  apiUrl,
  adapter,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  const getAuthorization = () => (getToken() ? `Bearer ${getToken()}` : undefined);

  client.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      return response.data;
    },
    (axiosError) => {
      if (isCancel(axiosError)) {
        throw axiosError;
      }
      const error = new ApiError(axiosError.response);
      onReachabilityChange(!error.isUnreachable);
      // A late 401 for an earlier token must not end the current session.
      const sentAuthorization = axiosError.config?.headers.Authorization;
      if (error.status === 401 && sentAuthorization && sentAuthorization === getAuthorization()) {
        onUnauthorized();
      }
      throw error;
    },
  );

  return client;
}
