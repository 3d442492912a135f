import {StyleSheet, View} from 'react-native';
import {WIDGET_GRIDS} from '../../widgets/paging';
import {WidgetPageLabel} from './widget_page_label';
import {WidgetRow} from './widget_row';

/** The page's notes in equal cells. A partly filled page leaves cells empty. */
export function WidgetGrid({page, size, onRowPress}) {
  const {rowCount} = WIDGET_GRIDS[size];
  // The label shares the last cell, so it shortens that note and covers none.
  const showsPageLabel = size === 'small' && page.pageCount > 1;

  function renderCell(row, rowIndex) {
    return (
      <View key={row?.noteId ?? rowIndex} style={styles.cell}>
        {row && (
          <WidgetRow
            row={row}
            look={page.look}
            isCompact={row.boardName !== null && size !== 'large'}
            onPress={() => onRowPress(row)}
          />
        )}
        {showsPageLabel && rowIndex === rowCount - 1 && (
          <WidgetPageLabel page={page} style={styles.pageLabel} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {page.columns.map((rows, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {Array.from({length: rowCount}, (_, rowIndex) =>
            renderCell(rows[rowIndex], rowIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 10,
    paddingRight: 8,
    paddingBottom: 4,
  },
  column: {flex: 1},
  cell: {flex: 1, flexDirection: 'row'},
  pageLabel: {fontSize: 10, alignSelf: 'flex-end', marginLeft: 6},
});
