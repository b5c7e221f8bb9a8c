/**
 * Tracks what must survive a `SaveSimulation`. Each keystroke and each external
 * version is a unique token, and the simulated user never deletes one by typing.
 */
export class TokenLedger {
  private tokenCount = 0;
  /** The time by which the schedule has started a save of each typed token. */
  private readonly saveDeadlines = new Map<string, number>();
  /** The external token, if any, that each file held when its running save started. */
  private protectedTokens = new Map<string, string | undefined>();
  readonly overwrittenTokens: string[] = [];

  createTypedToken(saveDeadline: number) {
    const token = `[é${++this.tokenCount}]`;
    this.saveDeadlines.set(token, saveDeadline);
    return token;
  }

  createExternalToken() {
    return `<external${++this.tokenCount}>`;
  }

  expireDeadlines() {
    this.saveDeadlines.forEach((_deadline, token) =>
      this.saveDeadlines.set(token, Date.now()),
    );
  }

  /** Stops tracking the typed tokens that the app is allowed to lose. */
  releaseTokens(isReleased: (token: string, saveDeadline: number) => boolean) {
    for (const [token, saveDeadline] of this.saveDeadlines) {
      if (isReleased(token, saveDeadline)) {
        this.saveDeadlines.delete(token);
      }
    }
  }

  /** Returns the tokens that reached a save attempt and are not in `durableText`. */
  findLostTokens(durableText: string) {
    return [...this.saveDeadlines]
      .filter(
        ([token, deadline]) =>
          deadline <= Date.now() && !durableText.includes(token),
      )
      .map(([token]) => token);
  }

  trackRunningSaves(uris: string[], getFileText: (uri: string) => string) {
    this.protectedTokens = new Map(
      uris.map(uri => [
        uri,
        this.protectedTokens.has(uri)
          ? this.protectedTokens.get(uri)
          : /<external\d+>/.exec(getFileText(uri))?.[0],
      ]),
    );
  }

  checkWrite(uri: string, bytes: Uint8Array) {
    const token = this.protectedTokens.get(uri);
    if (token && !Buffer.from(bytes).includes(token)) {
      this.overwrittenTokens.push(token);
    }
  }
}
