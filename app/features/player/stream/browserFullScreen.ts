/** A phone has no browser around the player, so the modal is all there is. */
export function useBrowserFullScreen(_wanted: boolean, _onLeave: () => void): void {}
