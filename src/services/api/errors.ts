export type ApiErrorKind =
  /** The device has no connection. */
  | 'offline'
  | 'timeout'
  /** The device is connected, but no response arrived. */
  | 'network'
  /** An error status other than the two below. */
  | 'server'
  /** A success status with a body that is not the API's, such as a captive portal page. */
  | 'invalid_response'
  /** The API's own 422. */
  | 'invalid_parameter'
  /** The API's own 404. A 404 from a proxy or captive portal is `server`. */
  | 'place_not_found';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message: string) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

const USER_MESSAGES: Record<ApiErrorKind, string> = {
  offline: "You're offline.",
  timeout: 'Placard took too long to answer.',
  network: "Placard can't be reached right now.",
  server: 'Placard is having trouble right now.',
  invalid_response: 'This network may need you to sign in first.',
  invalid_parameter: "Placard couldn't read that request.",
  place_not_found: 'This place is not in the source data.',
};

/** Returns one sentence for the user. */
export function getErrorMessage(error: unknown): string {
  return USER_MESSAGES[error instanceof ApiError ? error.kind : 'server'];
}
