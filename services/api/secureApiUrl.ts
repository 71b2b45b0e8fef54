/** Passwords and wages travel to this address, so it must be encrypted. */
export const secureApiUrl = (setting = '') => {
  const url = setting.trim().replace(/\/+$/, '');
  if (!/^https:\/\/\S+$/.test(url)) {
    throw new Error('Build Weftwatch with EXPO_PUBLIC_API_URL set to its server’s https address');
  }
  return url;
};
