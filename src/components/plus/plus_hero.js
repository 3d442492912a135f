import {StyleSheet, View} from 'react-native';
import {getThemeLookIds, resolveLook} from '../../theme/catalog';
import {BoardPreview} from '../artwork/board_preview';

/** In drawing order. left and top are fractions of the picture's width. */
const BOARDS = [
  {
    themeId: 'blueprint',
    title: 'Work',
    texts: ['Slides', 'Invoice', 'Call Sam'],
    colorId: 'sky',
    left: 0.025,
    top: 0.07,
    rotate: '-9deg',
  },
  {
    themeId: 'gilded',
    title: 'Today',
    texts: ['Oat milk', 'Bread', 'Lemons'],
    colorId: 'gold',
    left: 0.305,
    top: 0.01,
    rotate: '0deg',
  },
  {
    themeId: 'blossom',
    title: 'Party',
    texts: ['Balloons', 'Invitations', 'Bake a cake'],
    colorId: 'pink',
    left: 0.595,
    top: 0.07,
    rotate: '9deg',
  },
];

function createNotes({texts: [firstText, crossedText, lastText], colorId}) {
  return [
    {id: firstText, text: firstText},
    {id: crossedText, text: crossedText, crossedAt: true},
    {id: lastText, text: lastText, colorId},
  ];
}

/** A picture of three boards in Plus themes. The height follows from width. */
export function PlusHero({width}) {
  return (
    <View aria-hidden style={[styles.picture, {width, height: width * 0.46}]}>
      {BOARDS.map(board => (
        <BoardPreview
          key={board.themeId}
          look={resolveLook(getThemeLookIds(board.themeId))}
          title={board.title}
          notes={createNotes(board)}
          fontSize={width * 0.038}
          style={[
            styles.board,
            {
              left: width * board.left,
              top: width * board.top,
              width: width * 0.38,
              height: width * 0.35,
              transform: [{rotate: board.rotate}],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {alignSelf: 'center'},
  board: {position: 'absolute'},
});
