/** A phone has the app installed. The web twin keeps a copy for opening offline. */
export async function keepAppOffline(): Promise<void> {}
