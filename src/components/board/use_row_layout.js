import {useCallback, useMemo, useState} from 'react';
import {SINGLE_LINE_ROW_HEIGHT} from './note_text';

function getRowHeight(heightsById, note) {
  return heightsById.get(note.id) ?? SINGLE_LINE_ROW_HEIGHT;
}

/**
 * Tells a list where its rows are, taking each as one line until it is measured.
 * Without this, the list must render every row on its way to the end.
 */
export function useRowLayout(notes) {
  const [heightsById, setHeightsById] = useState(new Map());

  const storeRowHeight = useCallback((note, event) => {
    const {height} = event.nativeEvent.layout;
    setHeightsById(heights =>
      height === 0 || Math.abs(height - getRowHeight(heights, note)) < 1
        ? heights
        : new Map(heights).set(note.id, height),
    );
  }, []);

  const getItemLayout = useMemo(() => {
    const offsets = [0];
    notes.forEach((note, index) =>
      offsets.push(offsets[index] + getRowHeight(heightsById, note)),
    );
    return (data, index) => ({
      index,
      offset: offsets[index],
      length: offsets[index + 1] - offsets[index],
    });
  }, [heightsById, notes]);

  return {getItemLayout, storeRowHeight};
}
