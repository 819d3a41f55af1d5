/** Keeps each call of `mock` pending until the returned function is called. */
export function suspendCalls(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => {
    resumeCalls = resolve;
  });
  mock.mockImplementation((...parameters) => resumption.then(() => implementation(...parameters)));

  return async () => resumeCalls();
}
