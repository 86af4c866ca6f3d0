/** In the app there is no browser tab to name, and `Screen` keeps clear of the keyboard. */
export function usePageFrame(_title: string | undefined): void {}
