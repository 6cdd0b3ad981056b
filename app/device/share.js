import Share from 'react-native-share';

/** Opens the system's share sheet: 'shared' or 'dismissed'. */
export async function shareLink({ title, url }) {
  const { success } = await Share.open({
    title,
    subject: title,
    message: title,
    url,
    failOnCancel: false,
  });
  return success ? 'shared' : 'dismissed';
}
