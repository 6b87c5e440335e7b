export function createAccountCalls(sendRequest) {
  return {
    signUp: (data) => sendRequest('post', '/v1/auth/sign-up', { data }),
    signIn: (data) => sendRequest('post', '/v1/auth/sign-in', { data }),
    requestEmailLink: (data) => sendRequest('post', '/v1/auth/email-link', { data }),
    signInWithLink: (data) => sendRequest('post', '/v1/auth/sign-in-with-link', { data }),
    signInWithCode: (data) => sendRequest('post', '/v1/auth/sign-in-with-code', { data }),
    signOut: () => sendRequest('post', '/v1/auth/sign-out', { timeout: 5000 }),
    getAccount: () => sendRequest('get', '/v1/account'),
    updateAccount: (data) => sendRequest('patch', '/v1/account', { data }),
    setReturnAddress: (data) => sendRequest('put', '/v1/account/return-address', { data }),
    changePassword: (data) => sendRequest('put', '/v1/account/password', { data }),
    deleteAccount: () => sendRequest('delete', '/v1/account'),
  };
}
