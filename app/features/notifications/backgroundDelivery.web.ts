// A closed page cannot poll, and a browser asks for permission only after a tap, which Account offers.
export async function startBackgroundDelivery(): Promise<void> {}

export async function stopBackgroundDelivery(): Promise<void> {}
