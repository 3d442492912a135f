import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {FontScaleCap} from '../controls/app_text';
import {SegmentedControl} from '../controls/segmented_control';
import {useContentPadding} from '../layout/screen';
import {useWindowLayout} from '../layout/use_window_layout';
import {ApplyButton} from './apply_button';
import {IconPreview} from './icon_preview';
import {LookGrid} from './look_grid';
import {LookPreview} from './look_preview';

const TABS = [
  {id: 'theme', label: 'Theme'},
  {id: 'frame', label: 'Frame'},
  {id: 'pattern', label: 'Pattern'},
  {id: 'markerSet', label: 'Markers'},
  {id: 'icon', label: 'Icon'},
];

const PREVIEW_SIZES = [
  {minWindowHeight: 1000, height: 380, fontSize: 24, iconSize: 136},
  {minWindowHeight: 780, height: 216, fontSize: 18, iconSize: 96},
  {minWindowHeight: 640, height: 166, fontSize: 16, iconSize: 84},
  {minWindowHeight: 320, height: 131, fontSize: 14, iconSize: 72},
  {minWindowHeight: 0, height: 107, fontSize: 14, iconSize: 60},
];

/** In landscape, the fraction of the content's width that the tabs and tiles take. */
const GALLERY_WIDTH_RATIO = 0.56;

/** The preview, the tabs with their tiles, and the Apply button. */
export function LookPicker({onApply}) {
  const [kind, setKind] = useState('theme');
  const {width, scaledHeight, isPhoneLandscape} = useWindowLayout();
  const padding = useContentPadding();
  const contentWidth = width - 2 * padding.paddingHorizontal;
  const galleryWidth =
    contentWidth * (isPhoneLandscape ? GALLERY_WIDTH_RATIO : 1);
  const previewSize = PREVIEW_SIZES.find(
    size => scaledHeight >= size.minWindowHeight,
  );

  const preview =
    kind === 'icon' ? (
      <IconPreview iconSize={previewSize.iconSize} />
    ) : (
      <LookPreview fontSize={previewSize.fontSize} />
    );
  const gallery = (
    <>
      <SegmentedControl options={TABS} selectedId={kind} onSelect={setKind} />
      <LookGrid
        key={kind}
        kind={kind}
        label={TABS.find(tab => tab.id === kind).label}
        width={galleryWidth}
      />
    </>
  );
  const applyButton = (
    <FontScaleCap>
      <ApplyButton visibleKind={kind} onPress={onApply} />
    </FontScaleCap>
  );

  if (isPhoneLandscape) {
    return (
      <View style={[styles.columns, padding]}>
        <View style={styles.fill}>
          {preview}
          {applyButton}
        </View>
        <View
          style={{width: galleryWidth, marginBottom: -padding.paddingBottom}}>
          {gallery}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.fill, padding]}>
      <View style={[styles.preview, {height: previewSize.height}]}>
        {preview}
      </View>
      {gallery}
      {applyButton}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flex: 1, flexDirection: 'row', gap: SPACING.section},
  preview: {marginBottom: SPACING.md},
});
