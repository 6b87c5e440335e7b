const FAULT_REPLIES = {
  fail: { status: 500, errorId: 30500, message: 'System error' },
  reject: { status: 400, errorId: 32600, message: 'Invalid input' },
  busy: { status: 429, errorId: 2001, message: 'Too many requests' },
};

export function sendApiError(response, { status, errorId, message }) {
  const category = status >= 500 ? 'APPLICATION' : 'REQUEST';
  response.status(status).json({ errors: [{ errorId, domain: 'API', category, message }] });
}

export function sendApiFault(response, mode) {
  sendApiError(response, FAULT_REPLIES[mode]);
}

export function sendOAuthError(response, status, error) {
  response.status(status).json({ error, error_description: error.replaceAll('_', ' ') });
}

export function sendOAuthFault(response, mode) {
  const error = mode === 'reject' ? 'invalid_grant' : 'temporarily_unavailable';
  sendOAuthError(response, FAULT_REPLIES[mode].status, error);
}
