// Browsers have no tracking prompt, so the app asks for itself.
export const trackingStatus = async () => 'no_prompt';

export const requestTracking = trackingStatus;
