/** For tests that cause a failure which the app logs and recovers from. */
export function silenceLoggedFailures() {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());
}
