// A page can only buzz, which feels like an alarm, so it stays still.
export function tap() {}

export function success() {}
