/** A browser has no background tasks. */
export async function startBackgroundRefresh(): Promise<void> {}

export async function stopBackgroundRefresh(): Promise<void> {}
