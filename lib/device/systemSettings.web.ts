/** A browser has no system settings to open. */
export async function openSystemSettings(): Promise<void> {}
