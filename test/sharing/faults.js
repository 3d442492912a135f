/** Faults on a device's connection to the fake server. */

export function dropRequests(store) {
  store.services.connection.interceptRequest = () => {
    throw new Error('The request was dropped.');
  };
}

export function answerRequests(store, response) {
  store.services.connection.interceptRequest = () => response;
}

/** The server handles the next request to pathSuffix, but its response is lost. */
export function dropNextResponse(store, pathSuffix) {
  const {connection} = store.services;
  connection.interceptRequest = (deliver, {path}) => {
    const response = deliver();
    if (path.endsWith(pathSuffix)) {
      connection.clearFaults();
      throw new Error('The response was dropped.');
    }
    return response;
  };
}

/** The server handles every request, but half of each path's responses are lost. */
export function dropEverySecondResponse(store) {
  const countsByPath = {};
  store.services.connection.interceptRequest = (deliver, {path}) => {
    const response = deliver();
    countsByPath[path] = (countsByPath[path] ?? 0) + 1;
    if (countsByPath[path] % 2 === 1) {
      throw new Error('The response was dropped.');
    }
    return response;
  };
}

/** Holds back responses until the returned function is called. */
export function holdResponses(store) {
  let releaseResponses;
  const release = new Promise(resolve => {
    releaseResponses = resolve;
  });
  store.services.connection.interceptRequest = deliver => {
    const response = deliver();
    return release.then(() => response);
  };
  return releaseResponses;
}

export function dropSocketMessages(store) {
  store.services.connection.interceptMessage = () => {};
}

export function clearFaults(store) {
  store.services.connection.clearFaults();
}
