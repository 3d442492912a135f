import {useEffect, useState} from 'react';

/**
 * Returns a widget's stored {boardId, pageIndex}, null until it is read, and
 * its setter. A new widget keeps the first defaultBoardId that is defined.
 */
export function useWidgetConfig(storage, size, defaultBoardId) {
  const key = `config/${size}`;
  const [config, setConfig] = useState(null);
  if (config && config.boardId === undefined && defaultBoardId !== undefined) {
    setConfig({...config, boardId: defaultBoardId});
  }

  useEffect(() => {
    storage
      .getMany([key])
      .then(values => setConfig(JSON.parse(values[key]) ?? {pageIndex: 0}));
  }, [storage, key]);

  useEffect(() => {
    if (config) {
      storage.setMany({[key]: JSON.stringify(config)});
    }
  }, [storage, key, config]);

  return [config, setConfig];
}
