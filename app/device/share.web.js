/** Shares where the browser can, and else copies the link. */
export async function shareLink({ title, url }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ title, url });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'dismissed';
    }
    throw error;
  }
}
