import {FakeStorage} from '../fakes/FakeStorage';

/** Returns a storage that survives reloads and that tabs with the same name share. */
export function createBrowserStorage(name) {
  const prefix = `${name}/`;
  return new FakeStorage({
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    get: key => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
  });
}
