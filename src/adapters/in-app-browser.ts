export interface InAppBrowser {
  /** Resolves when the user closes the browser or it navigates to `returnUrl`. */
  open(url: string, returnUrl: string): Promise<void>
  /** Closes the browser where the platform allows it. Does nothing if none is open. */
  close(): void
}
