const networkCalls = [];

for (const apiName of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  globalThis[apiName] = function rejectNetworkCall() {
    networkCalls.push(apiName);
    throw new Error(`${apiName} was called, but the app must make no network call`);
  };
}

// The assertion also fails a test in which the app catches the error.
afterEach(() => expect(networkCalls.splice(0)).toEqual([]));
