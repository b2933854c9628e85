// Each window keeps its own sign-in in sessionStorage, so that two windows can be two players.
// A copy in localStorage lets a new window start from the latest sign-in, as a relaunched app does.
const LATEST_SESSION_KEY = 'latestSession';

const copySession = () => localStorage.setItem(LATEST_SESSION_KEY, JSON.stringify({ ...sessionStorage }));

export function createBrowserSecureStore() {
  if (sessionStorage.length === 0)
    Object.assign(sessionStorage, JSON.parse(localStorage.getItem(LATEST_SESSION_KEY)));
  return {
    getItem: async (key) => sessionStorage.getItem(key),
    async setItem(key, value) {
      sessionStorage.setItem(key, value);
      copySession();
    },
    async removeItem(key) {
      sessionStorage.removeItem(key);
      copySession();
    },
  };
}
