/** A phone app has no unload event to intercept. */
export function useUnloadWarning(_isEnabled: boolean): void {}
