/** Lets callers that ask for the same download at once share one. */
export class PendingDownloads {
  private readonly downloadsByKey = new Map<string, Promise<unknown>>();

  /** Calls `startDownload` unless one with `key` is pending. A key always has one type of result. */
  shareDownload<Result>(key: string, startDownload: () => Promise<Result>): Promise<Result> {
    const download =
      this.downloadsByKey.get(key) ??
      startDownload().finally(() => this.downloadsByKey.delete(key));
    this.downloadsByKey.set(key, download);
    return download as Promise<Result>;
  }
}
